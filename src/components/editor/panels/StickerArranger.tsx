import { useCallback, useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";

import { ToolButton } from "./ToolButton";
import { TransformButtons } from "./TransformButtons";
import { getSticker } from "../../../data/stickers";
import type { EditorFocusController } from "../../../hooks/useEditorFocus";
import type { CardEditor } from "../../../hooks/useEditSession";
import type { StickerActions } from "../../../hooks/useStickerActions";
import { spacing } from "../../../theme/theme";
import type { Scene } from "../../../types/scene";
import { StickerImage } from "../../canvas/StickerImage";
import { ButtonRow } from "../../controls/ButtonRow";
import { OptionTile } from "../../controls/OptionTile";
import { ScrollRow } from "../../controls/ScrollRow";
import { SummaryRow } from "../../controls/SummaryRow";

const TILE_SIZE = 50;
/** How many tiles stay visible before the selected one. */
const PRECEDING_TILE_COUNT = 3;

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
  const selectedIndex = placement ? stickers.indexOf(placement) : 0;
  const rowRef = useRef<ScrollView>(null);

  const scrollToSelection = useCallback(() => {
    const x = Math.max(0, selectedIndex - PRECEDING_TILE_COUNT) * (TILE_SIZE + spacing.sm);
    rowRef.current?.scrollTo({ x, animated: false });
  }, [selectedIndex]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <>
      <ScrollRow
        ref={rowRef}
        onContentSizeChange={scrollToSelection}
        role="radiogroup"
        aria-label="Stickers on the card"
      >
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
  tile: { width: TILE_SIZE, height: TILE_SIZE, padding: spacing.xs },
  hint: { flexGrow: 1, justifyContent: "center" }
});
