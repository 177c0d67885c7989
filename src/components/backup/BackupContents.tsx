import type { ReactNode } from "react";

import { describeContents } from "../../services/backup/describeContents";
import type { LibraryCounts } from "../../services/database/cardRepository";
import { SummaryRow } from "../controls/SummaryRow";

type BackupContentsProps = { counts: LibraryCounts; lastBackupText: string };

export function BackupContents({ counts, lastBackupText }: BackupContentsProps): ReactNode {
  return (
    <SummaryRow
      icon="archive-outline"
      title="Keep a copy"
      titleVariant="heading"
      details={[
        counts.activeCount + counts.trashedCount > 0
          ? describeContents(counts)
          : "No cards to back up",
        lastBackupText
      ]}
    />
  );
}
