import type { PropsWithChildren, ReactNode } from "react";

import { Button } from "../../controls/Button";
import { Sheet } from "../../controls/Sheet";

type DateTimeSheetProps = PropsWithChildren<{
  mode: "date" | "time";
  onDone: () => void;
  onClose: () => void;
}>;

/** Hosts a date or time picker that has no dialog of its own. */
export function DateTimeSheet({ mode, onDone, onClose, children }: DateTimeSheetProps): ReactNode {
  return (
    <Sheet
      title={`Event ${mode}`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onDone} />}
    >
      {children}
    </Sheet>
  );
}
