import { memo, type ReactNode } from "react";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { DraftValue } from "../../../hooks/useTransformGesture";
import { createCenteredRect, getRectCenter, scaleSize } from "../../../services/geometry/rects";
import { getCoverSize, getImageRect } from "../../../services/layout/photoCrop";
import type { ScenePhoto } from "../../../types/scene";
import { getRectStyle } from "../../canvas/getRectStyle";

/**
 * The image is decoded once, at this zoom, because a change of layout size would decode it again.
 */
const LAYOUT_ZOOM = 2;

type EditablePhotoProps = { photo: ScenePhoto; uri: string; unitSize: number; draft: DraftValue };

export const EditablePhoto = memo(function EditablePhoto({
  photo,
  uri,
  unitSize,
  draft
}: EditablePhotoProps): ReactNode {
  const layoutRect = createCenteredRect(
    { x: 0, y: 0 },
    scaleSize(getCoverSize(photo.asset, photo.slot.rect), LAYOUT_ZOOM)
  );

  const animatedStyle = useAnimatedStyle(() => {
    const currentDraft = draft.get();
    const { transform } = currentDraft?.kind === "photo" ? currentDraft : photo;
    const imageRect = getImageRect(transform, photo.asset, photo.slot.rect);
    const center = getRectCenter(imageRect);
    return {
      transform: [
        { translateX: center.x * unitSize },
        { translateY: center.y * unitSize },
        { scale: imageRect.width / layoutRect.width }
      ]
    };
  });

  return (
    <Animated.Image
      source={{ uri }}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      style={[getRectStyle(layoutRect, unitSize), animatedStyle]}
    />
  );
});
