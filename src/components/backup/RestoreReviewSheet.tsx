import { orderBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useDeviceLocale } from "../../hooks/useDeviceLocale";
import { countContents, describeContents } from "../../services/backup/describeContents";
import type { StagedBackup } from "../../services/backup/stageBackup";
import { formatDate } from "../../services/dates/formatDate";
import { formatCount } from "../../services/text/phrases";
import { spacing } from "../../theme/theme";
import type { Card } from "../../types/card";
import { Button } from "../controls/Button";
import { Icon } from "../controls/Icon";
import { Sheet } from "../controls/Sheet";
import { SheetList } from "../controls/SheetList";
import { SummaryRow } from "../controls/SummaryRow";
import { ThemedText } from "../controls/ThemedText";

function renderCardRow(card: Card): ReactNode {
  return (
    <View style={styles.row}>
      <Icon
        name={card.photoId === null ? "mail-outline" : "image-outline"}
        size={18}
        color="notice"
      />
      <ThemedText style={styles.title}>{card.title}</ThemedText>
      {card.status === "trashed" && (
        <ThemedText variant="caption" color="textSecondary">
          In Trash
        </ThemedText>
      )}
    </View>
  );
}

type RestoreReviewSheetProps = { backup: StagedBackup; onConfirm: () => void; onClose: () => void };

export function RestoreReviewSheet({
  backup: { cards, createdAt },
  onConfirm,
  onClose
}: RestoreReviewSheetProps): ReactNode {
  const locale = useDeviceLocale();
  const header = (
    <View style={styles.header}>
      <SummaryRow
        icon="archive-outline"
        title={describeContents(countContents(cards))}
        details={[
          `Backed up on ${formatDate(new Date(createdAt), locale, "shortDate")}`,
          "They arrive as new copies. Nothing is replaced."
        ]}
      />
    </View>
  );
  return (
    <Sheet
      title="Restore this backup?"
      onClose={onClose}
      list={
        <SheetList
          items={orderBy(cards, ["status", "updatedAt"], ["asc", "desc"])}
          header={header}
          renderRow={renderCardRow}
        />
      }
      footer={
        <Button
          label={`Restore ${formatCount(cards.length, "card")}`}
          disabled={cards.length === 0}
          onPress={onConfirm}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs / 2
  },
  title: { flex: 1 }
});
