import type { ReactNode } from "react";

import { RestoreReviewSheet } from "./RestoreReviewSheet";
import { INVALID_BACKUP_MESSAGE } from "../../data/userMessages";
import type { BackupRestore } from "../../hooks/useBackupRestore";
import { Button } from "../controls/Button";
import { Notice } from "../controls/Notice";
import { ProgressSheet } from "../controls/ProgressSheet";
import { Sheet } from "../controls/Sheet";

export function RestoreSheet({
  state,
  pickBackup,
  confirmRestore,
  closeRestore
}: BackupRestore): ReactNode {
  switch (state?.status) {
    case undefined:
      return null;
    case "checking":
      return <ProgressSheet title="Checking the backup" progress={state.progress} unit="photos" />;
    case "importing":
      return (
        <ProgressSheet title="Bringing your cards back" progress={state.progress} unit="photos" />
      );
    case "reviewing":
      return (
        <RestoreReviewSheet
          backup={state.backup}
          onConfirm={() => confirmRestore(state.backup)}
          onClose={closeRestore}
        />
      );
    case "invalid":
      return (
        <Sheet
          title={INVALID_BACKUP_MESSAGE}
          onClose={closeRestore}
          footer={<Button label="Choose another file" onPress={pickBackup} />}
        >
          <Notice
            tone="error"
            title={state.reason}
            detail="Nothing was imported. Your cards are unchanged."
          />
        </Sheet>
      );
  }
}
