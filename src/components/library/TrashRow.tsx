import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CardThumbnail } from "./CardThumbnail";
import { useDayFormatter } from "../../hooks/useDayFormatter";
import { spacing } from "../../theme/theme";
import type { CardWithPhoto } from "../../types/card";
import { Button } from "../controls/Button";
import { Surface } from "../controls/Surface";
import { ThemedText } from "../controls/ThemedText";

export function TrashRow({
  card,
  photo,
  onRestore
}: CardWithPhoto & { onRestore: () => void }): ReactNode {
  const formatDay = useDayFormatter();
  return (
    <Surface style={styles.row}>
      <CardThumbnail card={card} photo={photo} width={56} />
      <View style={styles.texts}>
        <ThemedText variant="bodyStrong" numberOfLines={2}>
          {card.title}
        </ThemedText>
        {card.trashedAt !== null && (
          <ThemedText variant="caption" color="textSecondary">
            Trashed {formatDay(card.trashedAt)}
          </ThemedText>
        )}
      </View>
      <Button
        label={`Restore ${card.title}`}
        text="Restore"
        variant="secondary"
        isCompact
        onPress={onRestore}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 106,
    marginTop: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md
  },
  texts: { flex: 1 }
});
