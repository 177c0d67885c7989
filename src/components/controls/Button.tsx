import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { ThemedText } from "./ThemedText";
import { Touchable, type TouchableProps } from "./Touchable";
import { colors, radii, sizes, spacing } from "../../theme/theme";

const VARIANTS = {
  primary: { backgroundColor: colors.action, color: "textPrimary" },
  secondary: { backgroundColor: colors.inset, color: "textPrimary" },
  destructive: { backgroundColor: colors.errorBackground, color: "error" },
  plain: { backgroundColor: "transparent", color: "focus" }
} as const;

type ButtonProps = Omit<TouchableProps, "children"> & {
  /** The visible text, when it is shorter than `label`. */
  text?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  text = label,
  variant = "primary",
  icon,
  isCompact,
  isBusy,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === "plain" && styles.plain,
        { backgroundColor },
        style
      ]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <ThemedText
        variant={isCompact ? "label" : "bodyStrong"}
        color={color}
        isCentered
        isCompact={isCompact}
        style={styles.text}
      >
        {text}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg
  },
  compact: { minHeight: sizes.touchTarget },
  plain: { paddingHorizontal: spacing.xs, gap: spacing.xs },
  text: { flexShrink: 1 }
});
