import type { ReactNode } from "react";

import { FIELD_LABELS, STORAGE_ERROR_MESSAGE, TEXT_CUT_OFF_MESSAGE } from "../../data/userMessages";
import type { TextOverflow } from "../../hooks/useEditorScene";
import type { CardEditor } from "../../hooks/useEditSession";
import { formatNameList } from "../../services/text/phrases";
import { Button } from "../controls/Button";
import { Notice } from "../controls/Notice";

/** Shows the most urgent problem: a failed save, then cut-off text. */
export function EditorNotice({
  editor,
  overflow
}: {
  editor: CardEditor;
  overflow: TextOverflow | null;
}): ReactNode {
  if (editor.saveStatus === "failed") {
    const retryButton = (
      <Button label="Retry" variant="plain" isCompact onPress={() => void editor.flushAutosave()} />
    );
    return <Notice tone="error" title={STORAGE_ERROR_MESSAGE} action={retryButton} isBanner />;
  }
  if (overflow === null) {
    return null;
  }
  const { fields, fittingSize } = overflow;
  const fieldNames = formatNameList(fields.map((field) => FIELD_LABELS[field].toLowerCase()));
  const resizeButton = fittingSize && (
    <Button
      label={`Use ${fittingSize.name}`}
      variant="plain"
      isCompact
      onPress={() => editor.updateCard({ sizeKey: fittingSize.key })}
    />
  );
  return (
    <Notice
      title={TEXT_CUT_OFF_MESSAGE}
      detail={
        fittingSize
          ? `The ${fieldNames} would fit on ${fittingSize.name}.`
          : `Try shortening the ${fieldNames}.`
      }
      action={resizeButton}
      isBanner
    />
  );
}
