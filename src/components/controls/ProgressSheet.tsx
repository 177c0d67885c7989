import { useEffect, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { ThemedText } from "./ThemedText";
import { useAdapters } from "../../hooks/useAdapters";
import { colors, radii, spacing } from "../../theme/theme";
import type { Progress } from "../../types/export";

type ProgressSheetProps = {
  title: string;
  progress?: Progress | null;
  /** The plural noun for what `progress` counts. */
  unit?: string;
  onCancel?: () => void;
};

/**
 * Only Cancel closes it, so a stray tap on the scrim cannot discard a long export. Cancel is in the
 * header because the second tap of a double tap on Export would land on a footer button.
 */
export function ProgressSheet({ title, progress, unit, onCancel }: ProgressSheetProps): ReactNode {
  // A locked screen would pause the work.
  const { keepScreenAwake } = useAdapters();
  useEffect(() => keepScreenAwake(), [keepScreenAwake]);

  const { completedCount = 0, totalCount = 0 } = progress ?? {};
  const isDeterminate = totalCount > 1;
  return (
    <Sheet
      title={title}
      headerAction={
        onCancel && (
          <Button
            label="Cancel"
            variant="secondary"
            isCompact
            style={styles.cancelButton}
            onPress={onCancel}
          />
        )
      }
    >
      <View style={styles.status}>
        <ActivityIndicator aria-label={title} color={colors.focus} />
        <ThemedText color="textSecondary" style={styles.text}>
          {isDeterminate
            ? `${completedCount} of ${totalCount} ${unit}`
            : "This takes just a moment."}
        </ThemedText>
      </View>
      {isDeterminate && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * completedCount) / totalCount}%` }]} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cancelButton: { marginRight: spacing.md },
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm
  },
  text: { flex: 1 },
  track: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.inset },
  fill: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.focus }
});
