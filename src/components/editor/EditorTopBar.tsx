import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { CardEditor } from "../../hooks/useEditSession";
import type { SaveStatus } from "../../services/editor/autosaver";
import { spacing } from "../../theme/theme";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { ThemedText } from "../controls/ThemedText";
import { TopBar } from "../controls/TopBar";
import { Touchable } from "../controls/Touchable";

const STATUS_LABELS: Record<SaveStatus, string> = {
  saved: "Saved",
  saving: "Saving…",
  failed: "Not saved"
};

type EditorTopBarProps = {
  editor: CardEditor;
  onBack: () => void;
  onRename: () => void;
  onPreview: () => void;
};

export function EditorTopBar({
  editor,
  onBack,
  onRename,
  onPreview
}: EditorTopBarProps): ReactNode {
  const statusLabel = STATUS_LABELS[editor.saveStatus];
  const actions = (
    <>
      <IconButton
        label="Undo"
        icon="arrow-undo-outline"
        disabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
      <IconButton
        label="Redo"
        icon="arrow-redo-outline"
        disabled={!editor.canRedo}
        onPress={editor.redoEdit}
      />
      <Button label="Preview" isCompact onPress={onPreview} style={styles.previewButton} />
    </>
  );
  return (
    <TopBar onBack={onBack} actions={actions}>
      <Touchable
        label={`Rename ${editor.card.title}, ${statusLabel}`}
        onPress={onRename}
        style={styles.title}
      >
        <ThemedText variant="bodyStrong" numberOfLines={1} isCompact>
          {editor.card.title}
        </ThemedText>
        <ThemedText
          variant="caption"
          color={editor.saveStatus === "failed" ? "error" : "textSecondary"}
          numberOfLines={1}
          isCompact
        >
          {statusLabel}
        </ThemedText>
      </Touchable>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  previewButton: { marginLeft: spacing.xs }
});
