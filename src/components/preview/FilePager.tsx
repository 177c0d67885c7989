import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ExportPreview } from "../../hooks/useExportPreview";
import { contentColumn, spacing } from "../../theme/theme";
import { IconButton } from "../controls/IconButton";
import { ThemedText } from "../controls/ThemedText";

export function FilePager({
  plannedFiles,
  fileIndex,
  setFileIndex
}: Pick<ExportPreview, "plannedFiles" | "fileIndex" | "setFileIndex">): ReactNode {
  return (
    <View style={styles.pager}>
      <IconButton
        label="Previous"
        icon="chevron-back-circle-outline"
        disabled={fileIndex === 0}
        onPress={() => setFileIndex(fileIndex - 1)}
      />
      <ThemedText
        variant="label"
        isCentered
        isCompact
        numberOfLines={1}
        aria-live="polite"
        style={styles.position}
      >
        {fileIndex + 1} of {plannedFiles.length} · {plannedFiles[fileIndex]?.recipients.join(" · ")}
      </ThemedText>
      <IconButton
        label="Next"
        icon="chevron-forward-circle-outline"
        disabled={fileIndex === plannedFiles.length - 1}
        onPress={() => setFileIndex(fileIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "center",
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.sm
  },
  position: { flex: 1 }
});
