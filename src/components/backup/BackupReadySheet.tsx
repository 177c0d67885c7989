import type { ReactNode } from "react";

import { useFileActions } from "../../hooks/useFileActions";
import type { CreatedBackup } from "../../services/backup/createBackup";
import { describeContents } from "../../services/backup/describeContents";
import { getFileName } from "../../services/files/storagePaths";
import type { SaveResult } from "../../types/adapters";
import { Button } from "../controls/Button";
import { Notice } from "../controls/Notice";
import { Sheet } from "../controls/Sheet";
import { SummaryRow } from "../controls/SummaryRow";
import { ThemedText } from "../controls/ThemedText";

type BackupReadySheetProps = {
  backup: CreatedBackup;
  onResult: (result: SaveResult) => void;
  onClose: () => void;
};

export function BackupReadySheet({
  backup: { file, counts, titlesWithMissingPhoto },
  onResult,
  onClose
}: BackupReadySheetProps): ReactNode {
  const actions = useFileActions(onResult);
  const footer = (
    <>
      <Button
        label="Share"
        icon="share-outline"
        variant="secondary"
        onPress={() => actions.shareFile(file)}
      />
      <Button
        label="Save copy"
        icon="download-outline"
        isBusy={actions.isBusy}
        onPress={() => actions.saveCopy(file)}
      />
    </>
  );
  return (
    <Sheet title="Your backup is ready" onClose={onClose} ignoresScrimPress footer={footer}>
      <SummaryRow
        icon="archive-outline"
        title={getFileName(file.path)}
        details={[describeContents(counts)]}
      />
      <ThemedText color="textSecondary">
        One step left: save it somewhere outside Paperwren, ideally off this phone.
      </ThemedText>
      {titlesWithMissingPhoto.length > 0 && (
        <Notice
          title="A photo is missing from this phone"
          detail={`Backed up without it: ${titlesWithMissingPhoto.map((title) => `“${title}”`).join(", ")}`}
        />
      )}
      {actions.feedback && <Notice {...actions.feedback} />}
    </Sheet>
  );
}
