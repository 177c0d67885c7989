import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { BlankCardHint } from "./BlankCardHint";
import { CenterGuides } from "./CenterGuides";
import { EditablePhoto } from "./EditablePhoto";
import { EditableSticker } from "./EditableSticker";
import { SelectionOutline } from "./SelectionOutline";
import { StickerHandles } from "./StickerHandles";
import { useCanvasGestures } from "../../../hooks/useCanvasGestures";
import { useCanvasModel } from "../../../hooks/useCanvasModel";
import type { EditorFocusController } from "../../../hooks/useEditorFocus";
import type { CardEditor } from "../../../hooks/useEditSession";
import { usePhotoSource } from "../../../hooks/usePhotoSource";
import type { SafeMarginSetting } from "../../../hooks/useSafeMargin";
import { shadows, spacing } from "../../../theme/theme";
import type { Size } from "../../../types/geometry";
import type { Scene } from "../../../types/scene";
import { CardCanvas } from "../../canvas/CardCanvas";
import { getRectStyle } from "../../canvas/getRectStyle";
import { SafeMarginGuide } from "../../canvas/SafeMarginGuide";
import { Chip } from "../../controls/Chip";

type EditorCanvasProps = {
  editor: CardEditor;
  focus: EditorFocusController;
  scene: Scene;
  safeMargin: SafeMarginSetting;
  stageSize: Size;
};

export function EditorCanvas({
  editor,
  focus,
  scene,
  safeMargin,
  stageSize
}: EditorCanvasProps): ReactNode {
  const photo = scene.photo?.asset ?? null;
  const photoSource = usePhotoSource(photo);
  const model = useCanvasModel({ card: editor.card, photo }, focus.selection, stageSize);
  const { gesture, draft, guides } = useCanvasGestures(model, scene, editor, focus);
  const { cardRect, unitSize, selectedSticker } = model;

  return (
    <>
      {/* The detector covers the stage, so a handle outside the card can still be touched. */}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea}>
          <View style={[styles.card, getRectStyle(cardRect, 1)]}>
            <CardCanvas
              scene={scene}
              width={cardRect.width}
              editablePhoto={
                model.photo &&
                photoSource && (
                  <EditablePhoto
                    photo={model.photo}
                    uri={photoSource.uri}
                    unitSize={unitSize}
                    draft={draft}
                  />
                )
              }
              editableStickers={model.stickers.map((placement) => (
                <EditableSticker
                  key={placement.id}
                  placement={placement}
                  palette={scene.palette}
                  model={model}
                  draft={draft}
                />
              ))}
            />
            <BlankCardHint scene={scene} />
            {safeMargin.isVisible && <SafeMarginGuide sizeKey={scene.sizeKey} />}
            <SelectionOutline scene={scene} selection={focus.selection} unitSize={unitSize} />
            <CenterGuides guides={guides} />
            {selectedSticker && (
              <StickerHandles
                placement={selectedSticker}
                model={model}
                draft={draft}
                guides={guides}
              />
            )}
          </View>
        </View>
      </GestureDetector>
      <Chip
        role="switch"
        label="Safe margin"
        icon="scan-outline"
        isIconOnly
        isSelected={safeMargin.isVisible}
        onPress={safeMargin.toggleVisibility}
        style={styles.marginSwitch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: "absolute", inset: 0, overflow: "hidden" },
  card: shadows.card,
  marginSwitch: { position: "absolute", right: spacing.xs / 2, bottom: spacing.xs }
});
