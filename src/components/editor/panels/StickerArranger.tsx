import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ToolButton } from "./ToolButton";
import { TransformButtons } from "./TransformButtons";
import { getSticker } from "../../../data/stickers";
import type { EditorFocusController } from "../../../hooks/useEditorFocus";
import type { CardEditor } from "../../../hooks/useEditSession";
import type { StickerActions } from "../../../hooks/useStickerActions";
import type { Scene } from "../../../types/scene";
import { StickerImage } from "../../canvas/StickerImage";
import { ButtonRow } from "../../controls/ButtonRow";
import { OptionTile } from "../../controls/OptionTile";
import { ScrollRow } from "../../controls/ScrollRow";
import { SummaryRow } from "../../controls/SummaryRow";

export type StickerArrangerProps = {
  editor: CardEditor;
  focus: EditorFocusController;
  scene: Scene;
  stickerActions: StickerActions;
};

export function StickerArranger({
  editor,
  focus,
  scene: { stickers, palette },
  stickerActions
}: StickerArrangerProps): ReactNode {
  const placement = stickers.find(({ id }) => id === focus.placementId);
  return (
    <>
      <ScrollRow role="radiogroup" aria-label="Stickers on the card">
        {stickers.map(({ id, stickerId }, index) => (
          <OptionTile
            key={id}
            label={`${getSticker(stickerId).name}, layer ${index + 1}`}
            isSelected={id === placement?.id}
            onPress={() => focus.highlightSticker(id)}
            style={styles.tile}
          >
            <StickerImage stickerId={stickerId} palette={palette} />
          </OptionTile>
        ))}
      </ScrollRow>
      {placement ? (
        <>
          <TransformButtons editor={editor} target={{ kind: "sticker", placement }} />
          <ButtonRow>
            <ToolButton
              label="Duplicate"
              icon="copy-outline"
              onPress={() => stickerActions.duplicateSticker(placement.id)}
            />
            <ToolButton
              label="Bring forward"
              icon="chevron-up-circle-outline"
              disabled={placement === stickers.at(-1)}
              onPress={() => stickerActions.reorderSticker(placement.id, 1)}
            />
            <ToolButton
              label="Send back"
              icon="chevron-down-circle-outline"
              disabled={placement === stickers[0]}
              onPress={() => stickerActions.reorderSticker(placement.id, -1)}
            />
            <ToolButton
              label="Delete"
              icon="trash-outline"
              isDestructive
              onPress={() => stickerActions.deleteSticker(placement.id)}
            />
          </ButtonRow>
        </>
      ) : (
        <View style={styles.hint}>
          <SummaryRow
            icon="hand-left-outline"
            title={stickers.length === 0 ? "Add a sticker first" : "Tap a sticker"}
            titleVariant="heading"
            details={["Then move, turn, resize and layer it here."]}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: 50, height: 50, padding: 4 },
  hint: { flexGrow: 1, justifyContent: "center" }
});
