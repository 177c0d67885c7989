import type { ReactNode } from "react";

import { ActionRow } from "../controls/ActionRow";
import { Sheet } from "../controls/Sheet";

export type LibraryMenuItem = "Select" | "Backup" | "About";

type LibraryMenuProps = {
  hasCards: boolean;
  onChoose: (item: LibraryMenuItem) => void;
  onClose: () => void;
};

export function LibraryMenu({ hasCards, onChoose, onClose }: LibraryMenuProps): ReactNode {
  return (
    <Sheet title="Menu" onClose={onClose}>
      {hasCards && (
        <ActionRow
          icon="checkmark-circle-outline"
          title="Select cards"
          details={["Move several to Trash at once"]}
          onPress={() => onChoose("Select")}
        />
      )}
      <ActionRow
        icon="archive-outline"
        title="Backup"
        details={["Keep a copy, or bring cards back"]}
        onPress={() => onChoose("Backup")}
      />
      <ActionRow
        icon="information-circle-outline"
        title="About"
        details={["Privacy, printing and licenses"]}
        onPress={() => onChoose("About")}
      />
    </Sheet>
  );
}
