import type { ReactNode } from "react";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { ThemedText } from "./ThemedText";

type ConfirmationSheetProps = {
  title: string;
  /** Says what is lost and what survives. */
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onCancel
}: ConfirmationSheetProps): ReactNode {
  const footer = (
    <>
      <Button label={confirmLabel} variant="destructive" isBusy={isBusy} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" disabled={isBusy} onPress={onCancel} />
    </>
  );
  return (
    <Sheet title={title} onClose={isBusy ? undefined : onCancel} footer={footer}>
      <ThemedText color="textSecondary">{message}</ThemedText>
    </Sheet>
  );
}
