import type { ReactNode } from "react";

import { ExportedFileSheet } from "./ExportedFileSheet";
import { ExportedListSheet } from "./ExportedListSheet";
import type { CardExport } from "../../hooks/useCardExport";
import type { ExportOptions } from "../../types/export";
import { Button } from "../controls/Button";
import { Notice } from "../controls/Notice";
import { ProgressSheet } from "../controls/ProgressSheet";
import { Sheet } from "../controls/Sheet";

export function ExportSheet({
  state,
  startExport,
  closeExport,
  options
}: CardExport & { options: ExportOptions }): ReactNode {
  switch (state?.status) {
    case undefined:
      return null;
    case "exporting":
      return (
        <ProgressSheet
          title={state.progress.totalCount === 1 ? "Making your card" : "Making your cards"}
          progress={state.progress}
          unit="files"
          onCancel={closeExport}
        />
      );
    case "failed":
      return (
        <Sheet
          title="That didn’t work"
          onClose={closeExport}
          footer={<Button label="Try again" onPress={() => startExport(state.job)} />}
        >
          <Notice tone="error" title={state.message} detail="Your card is still saved." />
        </Sheet>
      );
    case "finished": {
      const [firstFile] = state.files;
      return firstFile && state.files.length === 1 ? (
        <ExportedFileSheet
          file={firstFile}
          options={options}
          opensPrintDialog={state.job.opensPrintDialog}
          onClose={closeExport}
        />
      ) : (
        <ExportedListSheet files={state.files} onClose={closeExport} />
      );
    }
  }
}
