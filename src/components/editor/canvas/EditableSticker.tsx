import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { STICKER_BASE_SIZE } from "../../../data/cardRules";
import type { DraftValue } from "../../../hooks/useTransformGesture";
import type { CanvasModel } from "../../../services/editor/hitTesting";
import { getVisibleTransform } from "../../../services/editor/manipulation";
import type { StickerPlacement } from "../../../types/card";
import type { Palette } from "../../../types/catalog";
import { StickerImage } from "../../canvas/StickerImage";

type EditableStickerProps = {
  placement: StickerPlacement;
  palette: Palette;
  model: CanvasModel;
  draft: DraftValue;
};

/**
 * The outer view carries the whole transform. The inner view is laid out at the committed size, so
 * that it is drawn sharply, and scaled back to the base size. A commit therefore changes nothing
 * visible, whether React or the UI thread applies it first.
 */
export const EditableSticker = memo(function EditableSticker({
  placement,
  palette,
  model: { cardRect, unitSize },
  draft
}: EditableStickerProps): ReactNode {
  const baseSide = STICKER_BASE_SIZE * unitSize;
  const committedSide = baseSide * placement.scale;

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale, rotation } = getVisibleTransform(placement, draft.get());
    return {
      transform: [
        { translateX: x * cardRect.width - baseSide / 2 },
        { translateY: y * cardRect.height - baseSide / 2 },
        { rotate: `${rotation}deg` },
        { scale }
      ]
    };
  });

  return (
    <Animated.View style={[styles.sticker, { width: baseSide, height: baseSide }, animatedStyle]}>
      <View
        style={{
          width: committedSide,
          height: committedSide,
          transform: [{ scale: 1 / placement.scale }]
        }}
      >
        <StickerImage stickerId={placement.stickerId} palette={palette} />
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  sticker: { position: "absolute", left: 0, top: 0, alignItems: "center", justifyContent: "center" }
});
