import type { ReactNode } from "react";

import { useDayFormatter } from "../../hooks/useDayFormatter";
import { describeContents } from "../../services/backup/describeContents";
import type { LibraryCounts } from "../../services/database/cardRepository";
import { SummaryRow } from "../controls/SummaryRow";

type BackupContentsProps = { counts: LibraryCounts; lastBackupAt: string | null | undefined };

export function BackupContents({ counts, lastBackupAt }: BackupContentsProps): ReactNode {
  const formatDay = useDayFormatter();
  const history = lastBackupAt
    ? `Last backup made ${formatDay(lastBackupAt)}`
    : "No backup made yet";
  return (
    <SummaryRow
      icon="archive-outline"
      title="Keep a copy"
      titleVariant="heading"
      details={[
        counts.activeCount + counts.trashedCount > 0
          ? describeContents(counts)
          : "No cards to back up",
        history
      ]}
    />
  );
}
