import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { WrenMark } from "../../artwork/identity/WrenMark";
import { spacing } from "../../theme/theme";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { ThemedText } from "../controls/ThemedText";
import { TopBar } from "../controls/TopBar";

type LibraryTopBarProps = {
  /** `undefined` outside selection mode. */
  selectedCount: number | undefined;
  onEndSelection: () => void;
  onOpenTrash: () => void;
  onOpenMenu: () => void;
};

export function LibraryTopBar({
  selectedCount,
  onEndSelection,
  onOpenTrash,
  onOpenMenu
}: LibraryTopBarProps): ReactNode {
  const isSelecting = selectedCount !== undefined;
  const actions = isSelecting ? (
    <Button label="Cancel" variant="secondary" isCompact onPress={onEndSelection} />
  ) : (
    <>
      <IconButton label="Trash" icon="trash-outline" onPress={onOpenTrash} />
      <IconButton label="Menu" icon="ellipsis-horizontal" onPress={onOpenMenu} />
    </>
  );
  return (
    <TopBar actions={actions}>
      <View style={styles.title}>
        {!isSelecting && <WrenMark size={38} />}
        <ThemedText variant="heading" isCompact>
          {isSelecting ? `${selectedCount} selected` : "Paperwren"}
        </ThemedText>
      </View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingLeft: spacing.sm }
});
