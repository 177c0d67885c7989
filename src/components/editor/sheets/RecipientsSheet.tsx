import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MAX_ADDITIONAL_RECIPIENT_COUNT } from "../../../data/cardRules";
import { useAppStateChange } from "../../../hooks/useAppStateChange";
import { parseRecipientList } from "../../../services/recipients/parseRecipientList";
import { formatCount } from "../../../services/text/phrases";
import { Button } from "../../controls/Button";
import { ConfirmationSheet } from "../../controls/ConfirmationSheet";
import { InputBox } from "../../controls/InputBox";
import { LabeledSection } from "../../controls/LabeledSection";
import { Notice } from "../../controls/Notice";
import { Sheet } from "../../controls/Sheet";
import { ThemedText } from "../../controls/ThemedText";

type RecipientsSheetProps = {
  initialNames: string[];
  onSave: (names: string[]) => void;
  onClose: () => void;
};

/** Closing saves a valid list, and asks before it discards an invalid one. */
export function RecipientsSheet({
  initialNames,
  onSave,
  onClose
}: RecipientsSheetProps): ReactNode {
  const [text, setText] = useState(initialNames.join("\n"));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { names, problem } = parseRecipientList(text);

  // The system may end the app while the user looks up names elsewhere.
  useAppStateChange(() => problem === null && onSave(names));

  function saveAndClose(): void {
    onSave(names);
    onClose();
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmationSheet
        title="Discard these changes?"
        message={`${problem} The names that were already on the card stay.`}
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  const footer = (
    <>
      {problem !== null && <Notice tone="error" title={problem} />}
      <Button label="Done" disabled={problem !== null} onPress={saveAndClose} />
    </>
  );
  return (
    <Sheet
      title="Add more people"
      onClose={() => (problem === null ? saveAndClose() : setIsConfirmingDiscard(true))}
      footer={footer}
    >
      <LabeledSection
        label={names.length === 0 ? "One name per line" : formatCount(names.length, "name")}
      >
        <InputBox
          label="Names, one per line"
          placeholder={"Aunt Rosa\nAna, Leo and Mia"}
          value={text}
          onChangeText={setText}
          hasError={problem !== null}
          multiline
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          style={styles.input}
        />
      </LabeledSection>
      <ThemedText variant="caption" color="textSecondary">
        Type or paste up to {MAX_ADDITIONAL_RECIPIENT_COUNT} names. Each line gets its own card when
        you export.
      </ThemedText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 156 }
});
