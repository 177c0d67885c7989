import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { InputBox, type InputBoxProps } from "./InputBox";
import { ThemedText } from "./ThemedText";
import { removeBrokenCharacters } from "../../services/text/removeBrokenCharacters";
import { splitLines } from "../../services/text/splitLines";
import { truncateText } from "../../services/text/truncateText";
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

/** An input with a counter, which says so when `maxLength` is reached. */
export function LimitedInput({
  onChangeText,
  leadingAction,
  trailingAction,
  ...inputProps
}: LimitedInputProps): ReactNode {
  const { value, maxLength, multiline } = inputProps;
  const isFull = value.length >= maxLength;

  function handleChangeText(text: string): void {
    onChangeText(
      removeBrokenCharacters(truncateText(splitLines(text).join(multiline ? "\n" : " "), maxLength))
    );
  }

  return (
    <>
      <InputBox {...inputProps} onChangeText={handleChangeText} />
      <View style={styles.footer}>
        {leadingAction}
        <ThemedText
          variant="caption"
          color={isFull ? "error" : "textSecondary"}
          isCompact
          style={styles.counter}
        >
          {isFull ? `Limit is ${maxLength}` : `${value.length} / ${maxLength}`}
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
