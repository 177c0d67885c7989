import type { ReactNode } from "react";

import { STORAGE_ERROR_MESSAGE } from "../../../data/userMessages";
import type { BlockedLeave } from "../../../hooks/useSaveOnLeave";
import { ConfirmationSheet } from "../../controls/ConfirmationSheet";

export function UnsavedChangesSheet({ leaveAnyway, keepEditing }: BlockedLeave): ReactNode {
  return (
    <ConfirmationSheet
      title="Your changes aren’t saved"
      message={`${STORAGE_ERROR_MESSAGE} If you leave now, the card stays as it was last saved.`}
      confirmLabel="Leave anyway"
      cancelLabel="Keep editing"
      onConfirm={leaveAnyway}
      onCancel={keepEditing}
    />
  );
}
