import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";
import { colors, radii, shadows } from "../../theme/theme";
import type { ChoiceProps } from "../../types/controls";

type SegmentedControlProps<Value> = ChoiceProps<Value> & {
  /** Replaces each option's visible label. */
  renderIcon?: (value: Value) => ReactNode;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  renderIcon
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.content, isSelected && styles.selected]}>
              {renderIcon?.(option.value) ?? (
                <ThemedText
                  variant="label"
                  color={isSelected ? "textPrimary" : "textSecondary"}
                  isCentered
                  isCompact
                >
                  {option.label}
                </ThemedText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radii.md, backgroundColor: colors.inset },
  segment: { flex: 1, padding: SEGMENT_INSET },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md - SEGMENT_INSET
  },
  selected: { backgroundColor: colors.surface, ...shadows.control }
});
