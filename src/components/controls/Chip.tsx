import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable, type TouchableProps } from "./Touchable";
import { colors, radii, selectedControl, spacing } from "../../theme/theme";

type ChipProps = Pick<TouchableProps, "label" | "onPress" | "onLayout" | "style"> & {
  role: "tab" | "radio" | "switch";
  isSelected: boolean;
  icon?: IconName;
  isIconOnly?: boolean;
};

export function Chip({ isSelected, icon, isIconOnly, ...touchableProps }: ChipProps): ReactNode {
  const stateProps =
    touchableProps.role === "tab"
      ? { "aria-selected": isSelected }
      : { "aria-checked": isSelected };
  return (
    <Touchable {...touchableProps} {...stateProps}>
      <View
        style={[
          styles.chip,
          touchableProps.role === "tab" && styles.tab,
          isIconOnly && styles.iconOnly,
          isSelected && selectedControl
        ]}
      >
        {icon && <Icon name={icon} size={18} />}
        {!isIconOnly && (
          <ThemedText variant="label" isCompact>
            {touchableProps.label}
          </ThemedText>
        )}
      </View>
    </Touchable>
  );
}

const CHIP_HEIGHT = 38;

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.inset,
    backgroundColor: colors.inset
  },
  tab: { paddingHorizontal: spacing.lg },
  iconOnly: {
    width: CHIP_HEIGHT,
    alignSelf: "center",
    paddingHorizontal: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface
  }
});
