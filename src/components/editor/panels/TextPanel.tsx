import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { MAX_TEXT_LENGTHS, TEXT_FIELDS } from "../../../data/cardRules";
import { FIELD_LABELS } from "../../../data/userMessages";
import type { EditorFocusController } from "../../../hooks/useEditorFocus";
import type { CardEditor } from "../../../hooks/useEditSession";
import { useIsKeyboardVisible } from "../../../hooks/useIsKeyboardVisible";
import { formatCount } from "../../../services/text/phrases";
import { colors, radii, spacing } from "../../../theme/theme";
import type { TextField } from "../../../types/card";
import type { EditorSheetName } from "../../../types/editor";
import { Button } from "../../controls/Button";
import { ChipGroup } from "../../controls/ChipGroup";
import { LimitedInput } from "../../controls/LimitedInput";
import { ThemedText } from "../../controls/ThemedText";

const FIELD_OPTIONS = TEXT_FIELDS.map((field) => ({ value: field, label: FIELD_LABELS[field] }));

const PLACEHOLDERS: Record<TextField, string> = {
  heading: "A big, warm hello",
  recipient: "Who is it for?",
  message: "Say it in your own words",
  sender: "Who is it from?"
};

const HINTS: Partial<Record<TextField, string>> = {
  recipient: "Write it your way: “Maya” or “Dear Maya,”",
  sender: "Sign it your way: “Sam” or “Love, Sam”"
};

type TextPanelProps = {
  editor: CardEditor;
  focus: EditorFocusController;
  onOpenSheet: (name: EditorSheetName) => void;
};

export function TextPanel({ editor, focus, onOpenSheet }: TextPanelProps): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();
  const field = focus.textField;
  const nextField = TEXT_FIELDS[TEXT_FIELDS.indexOf(field) + 1];
  const isMultiline = field === "heading" || field === "message";
  const additionalCount = editor.card.additionalRecipients?.length ?? 0;

  const selectField = (textField: TextField): void =>
    focus.selectElement({ kind: "text", field: textField });
  const finishField = (): void => (nextField ? selectField(nextField) : Keyboard.dismiss());

  const fieldActions: Partial<Record<TextField, ReactNode>> = {
    recipient: (
      <Button
        label={
          additionalCount === 0
            ? "Add more people"
            : formatCount(additionalCount, "more person", "more people")
        }
        icon="people-outline"
        variant="plain"
        isCompact
        onPress={() => onOpenSheet("recipients")}
      />
    ),
    message: (
      <Button
        label="Need ideas?"
        icon="bulb-outline"
        variant="plain"
        isCompact
        onPress={() => onOpenSheet("ideas")}
      />
    )
  };

  return (
    <>
      <ChipGroup label="Text field" options={FIELD_OPTIONS} value={field} onChange={selectField} />
      <View style={styles.field}>
        <LimitedInput
          // A new input per field keeps a pending autocorrection out of the next field.
          key={`${field}:${focus.inputFocusCount}`}
          autoFocus={focus.inputFocusCount > 0}
          label={FIELD_LABELS[field]}
          placeholder={PLACEHOLDERS[field]}
          value={editor.card[field]}
          maxLength={MAX_TEXT_LENGTHS[field]}
          multiline={isMultiline}
          onChangeText={(text) => editor.typeText(field, text)}
          onSubmitEditing={isMultiline ? undefined : finishField}
          style={isMultiline && styles.multilineInput}
          leadingAction={fieldActions[field]}
          trailingAction={
            <Button
              label={nextField ? "Next" : "Done"}
              variant="plain"
              isCompact
              onPress={finishField}
            />
          }
        />
        {!isKeyboardVisible && field in HINTS && (
          <ThemedText variant="caption" color="textSecondary" style={styles.hint}>
            {HINTS[field]}
          </ThemedText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, marginBottom: -spacing.sm },
  hint: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.background
  },
  multilineInput: { height: 70 }
});
