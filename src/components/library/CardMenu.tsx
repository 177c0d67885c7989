import { useState, type ReactNode } from "react";

import { RenameSheet } from "./RenameSheet";
import type { CardActions } from "../../hooks/useCardActions";
import type { Card } from "../../types/card";
import { ActionRow } from "../controls/ActionRow";
import { Sheet } from "../controls/Sheet";

type CardMenuProps = {
  card: Card;
  actions: CardActions;
  onSelect: () => void;
  onClose: () => void;
};

export function CardMenu({ card, actions, onSelect, onClose }: CardMenuProps): ReactNode {
  const [isRenaming, setIsRenaming] = useState(false);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  if (isRenaming) {
    return (
      <RenameSheet
        currentTitle={card.title}
        onRename={(title) => actions.renameCard(card, title)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={card.title} onClose={onClose}>
      <ActionRow
        icon="copy-outline"
        title="Duplicate"
        onPress={() => closeAndRun(() => actions.duplicateCard(card))}
      />
      <ActionRow icon="pencil-outline" title="Rename" onPress={() => setIsRenaming(true)} />
      <ActionRow
        icon="checkmark-circle-outline"
        title="Select"
        onPress={() => closeAndRun(onSelect)}
      />
      <ActionRow
        icon="trash-outline"
        title="Move to Trash"
        isDestructive
        onPress={() => closeAndRun(() => actions.trashCards([card.id]))}
      />
    </Sheet>
  );
}
