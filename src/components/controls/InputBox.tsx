import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { colors, radii, sizes, spacing, typography } from "../../theme/theme";

export type InputBoxProps = TextInputProps & {
  /** The accessible name. */
  label: string;
  hasError?: boolean;
  icon?: IconName;
  /** Adds a clear button while the input has text. */
  onClear?: () => void;
};

export function InputBox({
  label,
  hasError,
  icon,
  onClear,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const showsClearButton = onClear !== undefined && inputProps.value !== "";
  return (
    <View style={[styles.container, inputProps.multiline && styles.growing]}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.focus}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          icon && styles.withIcon,
          showsClearButton && styles.withClearButton,
          style,
          isFocused && styles.focused,
          hasError && styles.invalid
        ]}
        {...inputProps}
      />
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} color="notice" />
        </View>
      )}
      {showsClearButton && (
        <IconButton
          label={`Clear ${label.toLowerCase()}`}
          icon="close-circle"
          color="textSecondary"
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  growing: { flexGrow: 1 },
  // A lineHeight would push single-line text off center on iOS.
  input: {
    minHeight: sizes.button,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.paper,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize
  },
  multiline: { flexGrow: 1, textAlignVertical: "top" },
  withIcon: { paddingLeft: sizes.touchTarget },
  withClearButton: { paddingRight: sizes.touchTarget },
  icon: { position: "absolute", left: spacing.md + 1, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 1 },
  focused: {
    borderColor: colors.focus,
    outlineColor: colors.focus,
    outlineStyle: "solid",
    outlineWidth: 1
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error }
});
