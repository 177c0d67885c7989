import type { ReactNode } from "react";

import { formatCount } from "../../services/text/phrases";
import { ConfirmationSheet } from "../controls/ConfirmationSheet";

type EmptyTrashSheetProps = {
  cardCount: number;
  isBusy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function EmptyTrashSheet({ cardCount, ...sheetProps }: EmptyTrashSheetProps): ReactNode {
  const countText = formatCount(cardCount, "card");
  return (
    <ConfirmationSheet
      title="Empty Trash?"
      message={`${countText} will be deleted for good. This can’t be undone. Your other cards, exported files and original photos stay.`}
      confirmLabel={`Delete ${countText}`}
      cancelLabel="Keep in Trash"
      {...sheetProps}
    />
  );
}
