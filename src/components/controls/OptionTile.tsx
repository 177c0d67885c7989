import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Touchable, type TouchableProps } from "./Touchable";
import { colors, radii, selectedControl } from "../../theme/theme";

/** A radio button whose children show the result of choosing it. */
export function OptionTile({
  isSelected,
  style,
  ...touchableProps
}: TouchableProps & { isSelected: boolean }): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.tile, isSelected && selectedControl, style]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.background
  }
});
