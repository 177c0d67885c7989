import { useState, type ReactNode } from "react";

import { MAX_TEXT_LENGTHS } from "../../data/cardRules";
import { STORAGE_ERROR_MESSAGE } from "../../data/userMessages";
import { useExclusiveTask } from "../../hooks/useExclusiveTask";
import { Button } from "../controls/Button";
import { ConfirmationSheet } from "../controls/ConfirmationSheet";
import { LabeledSection } from "../controls/LabeledSection";
import { LimitedInput } from "../controls/LimitedInput";
import { Notice } from "../controls/Notice";
import { Sheet } from "../controls/Sheet";
import { ThemedText } from "../controls/ThemedText";

type RenameSheetProps = {
  currentTitle: string;
  onRename: (title: string) => void | Promise<void>;
  onClose: () => void;
};

export function RenameSheet({ currentTitle, onRename, onClose }: RenameSheetProps): ReactNode {
  const [text, setText] = useState(currentTitle);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const title = text.trim();

  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { runTask } = useExclusiveTask(() => setHasSaveFailed(true));

  function saveTitle(): void {
    if (title === "") {
      return;
    }
    runTask(async () => {
      if (title !== currentTitle) {
        await onRename(title);
      }
      onClose();
    });
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmationSheet
        title="Discard the new title?"
        message={`The card stays “${currentTitle}”.`}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  const hasNewTitle = title !== "" && title !== currentTitle;
  const hint = (
    <ThemedText variant="caption" color={title === "" ? "error" : "textSecondary"} isCompact>
      {title === "" ? "Give the card a title." : "It isn’t shown on the card."}
    </ThemedText>
  );
  return (
    <Sheet
      title="Rename card"
      onClose={hasNewTitle ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<Button label="Save" disabled={title === ""} onPress={saveTitle} />}
    >
      <LabeledSection label="Title">
        <LimitedInput
          label="Title"
          value={text}
          maxLength={MAX_TEXT_LENGTHS.title}
          onChangeText={setText}
          onSubmitEditing={saveTitle}
          enterKeyHint="done"
          autoFocus
          selectTextOnFocus
          leadingAction={hint}
        />
      </LabeledSection>
      {hasSaveFailed && <Notice tone="error" title={STORAGE_ERROR_MESSAGE} />}
    </Sheet>
  );
}
