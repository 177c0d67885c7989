import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ExportPreview } from "../../hooks/useExportPreview";
import { getCutOffFields } from "../../services/layout/getCutOffFields";
import { contentColumn, spacing } from "../../theme/theme";
import { IconButton } from "../controls/IconButton";
import { ThemedText } from "../controls/ThemedText";

export function FilePager({
  page,
  plannedFiles,
  fileIndex,
  setFileIndex
}: Pick<ExportPreview, "page" | "plannedFiles" | "fileIndex" | "setFileIndex">): ReactNode {
  const isCutOff = page.placements.some(({ content }) => getCutOffFields(content).length > 0);
  const labels = [
    `${fileIndex + 1} of ${plannedFiles.length}`,
    ...(isCutOff ? ["Cut off"] : []),
    ...(plannedFiles[fileIndex]?.recipients ?? [])
  ];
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
        color={isCutOff ? "error" : "textPrimary"}
        isCentered
        isCompact
        numberOfLines={1}
        aria-live="polite"
        style={styles.position}
      >
        {labels.join(" · ")}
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
