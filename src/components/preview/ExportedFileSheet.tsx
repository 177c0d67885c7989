import { useEffect, useEffectEvent, type ReactNode } from "react";

import { useFileActions } from "../../hooks/useFileActions";
import { describeOutput } from "../../services/export/describeOutput";
import type { ExportedFile } from "../../services/export/exportFiles";
import type { ExportOptions } from "../../types/export";
import { Button } from "../controls/Button";
import { ButtonRow } from "../controls/ButtonRow";
import { Notice } from "../controls/Notice";
import { Sheet } from "../controls/Sheet";
import { SummaryRow } from "../controls/SummaryRow";

type ExportedFileSheetProps = {
  file: ExportedFile;
  options: ExportOptions;
  opensPrintDialog: boolean;
  onClose: () => void;
};

export function ExportedFileSheet({
  file,
  options,
  opensPrintDialog,
  onClose
}: ExportedFileSheetProps): ReactNode {
  const actions = useFileActions();
  const { dimensions } = describeOutput(options);

  const printFile = useEffectEvent(() => actions.printFile(file));
  useEffect(() => {
    if (opensPrintDialog) {
      printFile();
    }
  }, [opensPrintDialog]);

  const footer = (
    <>
      <ButtonRow>
        <Button
          label="Save copy"
          icon="download-outline"
          variant="secondary"
          onPress={() => actions.saveCopy(file)}
        />
        <Button
          label="Open in…"
          icon="open-outline"
          variant="secondary"
          onPress={() => actions.openFile(file)}
        />
      </ButtonRow>
      <Button label="Share" icon="share-outline" onPress={() => actions.shareFile(file)} />
    </>
  );
  return (
    <Sheet title="Your card is ready" onClose={onClose} footer={footer}>
      <SummaryRow
        icon={options.format === "pdf" ? "document-outline" : "image-outline"}
        title={file.fileName}
        details={[`${options.format.toUpperCase()} · ${dimensions}`]}
      />
      {actions.feedback && <Notice {...actions.feedback} />}
    </Sheet>
  );
}
