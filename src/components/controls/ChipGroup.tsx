import { useEffect, useRef, useState, type ReactNode } from "react";
import { StyleSheet, type ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Chip } from "./Chip";
import { ScrollRow } from "./ScrollRow";
import type { ChoiceProps } from "../../types/controls";

/** Keeps part of the previous chip visible beside the selected one. */
const SCROLL_INSET = 96;

/** A row of chips that keeps the selected one in view. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isTabList
}: ChoiceProps<Value> & { isTabList?: boolean }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  const prefersReducedMotion = useReducedMotion();
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_INSET),
      animated: !prefersReducedMotion
    });
  }, [selectedOffset, prefersReducedMotion]);

  return (
    <ScrollRow ref={scrollViewRef} role={isTabList ? "tablist" : "radiogroup"} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={isTabList ? "tab" : "radio"}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
          }
          style={styles.chip}
        />
      ))}
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 }
});
