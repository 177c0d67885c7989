import type { ReactNode } from "react";

import { EventPicker } from "./EventPicker";
import { MessageIdeasSheet } from "./MessageIdeasSheet";
import { RecipientsSheet } from "./RecipientsSheet";
import type { CardEditor } from "../../../hooks/useEditSession";
import { setAdditionalRecipients } from "../../../services/recipients/recipientList";
import type { Card } from "../../../types/card";
import type { EditorSheetName } from "../../../types/editor";
import { RenameSheet } from "../../library/RenameSheet";

type EditorSheetProps = { name: EditorSheetName; editor: CardEditor; onClose: () => void };

export function EditorSheet({
  name,
  editor: { card, updateCard, applyEdit },
  onClose
}: EditorSheetProps): ReactNode {
  function updateAndClose(changes: Partial<Card>): void {
    updateCard(changes);
    onClose();
  }

  function saveRecipients(names: string[]): void {
    applyEdit((current) => setAdditionalRecipients(current, names));
  }

  switch (name) {
    case "rename":
      return (
        <RenameSheet
          currentTitle={card.title}
          onRename={(title) => updateCard({ title })}
          onClose={onClose}
        />
      );
    case "ideas":
      return (
        <MessageIdeasSheet
          designId={card.designId}
          onChoose={(message) => updateAndClose({ message })}
          onClose={onClose}
        />
      );
    case "recipients":
      return (
        <RecipientsSheet
          initialNames={card.additionalRecipients ?? []}
          onSave={saveRecipients}
          onClose={onClose}
        />
      );
    case "date":
    case "time":
      return <EventPicker mode={name} card={card} onPick={updateAndClose} onCancel={onClose} />;
  }
}
