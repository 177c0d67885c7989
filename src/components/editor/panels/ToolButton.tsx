import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "../../../theme/theme";
import { Icon, type IconName } from "../../controls/Icon";
import { ThemedText } from "../../controls/ThemedText";
import { Touchable, type TouchableProps } from "../../controls/Touchable";

type ToolButtonProps = Pick<TouchableProps, "label" | "onPress" | "disabled"> & {
  icon: IconName;
  isDestructive?: boolean;
};

/** An icon above its label. */
export function ToolButton({
  icon,
  isDestructive,

  ...touchableProps
}: ToolButtonProps): ReactNode {
  const color = isDestructive ? "error" : "textPrimary";
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} color={color} />
      <ThemedText variant="caption" color={color} isCompact>
        {touchableProps.label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 58,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.background
  }
});
