import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useFileActions } from "../../hooks/useFileActions";
import type { ExportedFile } from "../../services/export/exportFiles";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { Notice } from "../controls/Notice";
import { Sheet } from "../controls/Sheet";
import { SheetList } from "../controls/SheetList";
import { SummaryRow } from "../controls/SummaryRow";

export function ExportedListSheet({
  files,
  onClose
}: {
  files: ExportedFile[];
  onClose: () => void;
}): ReactNode {
  const actions = useFileActions();

  function renderFile(file: ExportedFile): ReactNode {
    const isPdf = file.mimeType === "application/pdf";
    const buttons = (
      <View style={styles.buttons}>
        {isPdf && (
          <IconButton
            label={`Print ${file.fileName}`}
            icon="print-outline"
            color="focus"
            onPress={() => actions.printFile(file)}
          />
        )}
        <IconButton
          label={`Share ${file.fileName}`}
          icon="share-outline"
          color="focus"
          onPress={() => actions.shareFile(file)}
        />
      </View>
    );
    return (
      <SummaryRow
        icon={isPdf ? "document-outline" : "image-outline"}
        title={file.recipients.join(" · ")}
        details={[file.fileName]}
        trailing={buttons}
      />
    );
  }

  const footer = (
    <>
      {actions.feedback && <Notice {...actions.feedback} />}
      <Button
        label="Save all"
        icon="download-outline"
        isBusy={actions.isBusy}
        onPress={() => actions.saveAll(files)}
      />
    </>
  );
  return (
    <Sheet
      title={`${files.length} files are ready`}
      onClose={onClose}
      ignoresScrimPress
      footer={footer}
      list={<SheetList items={files} renderRow={renderFile} />}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row" }
});
