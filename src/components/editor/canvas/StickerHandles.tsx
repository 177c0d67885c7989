import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import type { DraftValue } from "../../../hooks/useTransformGesture";
import { getStickerTouchRect, type CanvasModel } from "../../../services/editor/hitTesting";
import { getVisibleTransform } from "../../../services/editor/manipulation";
import { colors, radii, selectionOutline, shadows, spacing } from "../../../theme/theme";
import type { StickerPlacement } from "../../../types/card";
import type { SnapGuides } from "../../../types/editor";
import { getRectStyle } from "../../canvas/getRectStyle";
import { Icon } from "../../controls/Icon";

type StickerHandlesProps = {
  placement: StickerPlacement;
  model: CanvasModel;
  draft: DraftValue;
  guides: SharedValue<SnapGuides>;
};

/** Draws the selection box. Touches on the handles are resolved by `findTouchedHandle`. */
export const StickerHandles = memo(function StickerHandles({
  placement,
  model: { cardSize, unitSize },
  draft,
  guides
}: StickerHandlesProps): ReactNode {
  const boxStyle = useAnimatedStyle(() => {
    const transform = getVisibleTransform(placement, draft.get());
    return {
      ...getRectStyle(getStickerTouchRect(transform, cardSize, unitSize), unitSize),
      transform: [{ rotate: `${transform.rotation}deg` }]
    };
  });
  const angleGuideStyle = useAnimatedStyle(() => ({ opacity: guides.get().rightAngle ? 1 : 0 }));

  return (
    <Animated.View style={[selectionOutline, boxStyle]}>
      <Animated.View style={[styles.angleGuide, angleGuideStyle]} />
      <View style={[styles.handle, styles.deleteHandle]}>
        <Icon name="close" size={16} />
      </View>
      <View style={[styles.handle, styles.resizeHandle]}>
        <Icon name="resize" size={15} color="surface" />
      </View>
    </Animated.View>
  );
});

const HANDLE_SIZE = 24;

const styles = StyleSheet.create({
  angleGuide: {
    position: "absolute",
    top: "50%",
    left: -spacing.xl,
    right: -spacing.xl,
    height: 1.5,
    backgroundColor: colors.snapGuide
  },
  handle: {
    ...shadows.control,
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5
  },
  deleteHandle: {
    top: -HANDLE_SIZE / 2,
    left: -HANDLE_SIZE / 2,
    borderColor: colors.focus,
    backgroundColor: colors.surface
  },
  resizeHandle: {
    bottom: -HANDLE_SIZE / 2,
    right: -HANDLE_SIZE / 2,
    borderColor: colors.surface,
    backgroundColor: colors.focus,
    transform: [{ rotate: "90deg" }]
  }
});
