import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { colors, COMPACT_MAX_FONT_SCALE, typography } from "../../theme/theme";

type ThemedTextProps = TextProps & {
  variant?: keyof typeof typography;
  color?: keyof typeof colors;
  isCentered?: boolean;
  /** Limits growth with the system text size, for text inside a bar or a narrow control. */
  isCompact?: boolean;
};

export function ThemedText({
  variant = "body",
  color = "textPrimary",
  isCentered,
  isCompact,
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={isCompact || variant === "title" ? COMPACT_MAX_FONT_SCALE : undefined}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style
      ]}
      {...textProps}
    />
  );
}
