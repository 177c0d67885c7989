import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { InputBox, type InputBoxProps } from "./InputBox";
import { ThemedText } from "./ThemedText";
import { limitTextInput } from "../../services/text/limitTextInput";
import { splitLines } from "../../services/text/splitLines";
import { spacing } from "../../theme/theme";

type LimitedInputProps = InputBoxProps & {
  value: string;
  maxLength: number;
  onChangeText: (text: string) => void;
  /** Shown before the counter. */
  leadingAction?: ReactNode;
  /** Shown after the counter. */
  trailingAction?: ReactNode;
};

/** An input with a counter. The native `maxLength` is not used because it can split an emoji. */
export function LimitedInput({
  maxLength,
  onChangeText,
  leadingAction,
  trailingAction,
  ...inputProps
}: LimitedInputProps): ReactNode {
  const [truncatedValue, setTruncatedValue] = useState<string | null>(null);
  const { value, multiline } = inputProps;
  const wasInputRefused = value === truncatedValue;

  function handleChangeText(enteredText: string): void {
    const text = splitLines(enteredText).join(multiline ? "\n" : " ");
    const limitedText = limitTextInput(value, text, maxLength);
    setTruncatedValue(text.length > maxLength ? limitedText : null);
    onChangeText(limitedText);
  }

  return (
    <>
      <InputBox {...inputProps} hasError={wasInputRefused} onChangeText={handleChangeText} />
      <View style={styles.footer}>
        {leadingAction}
        <ThemedText
          variant="caption"
          color={wasInputRefused ? "error" : "textSecondary"}
          isCompact
          style={styles.counter}
        >
          {wasInputRefused ? `Limit is ${maxLength}` : `${value.length} / ${maxLength}`}
        </ThemedText>
        {trailingAction}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  counter: { flex: 1, textAlign: "right" }
});
