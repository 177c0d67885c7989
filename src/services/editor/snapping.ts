import type { StickerTransform } from "../../types/card";
import type { SnapGuides } from "../../types/editor";
import type { Size } from "../../types/geometry";

/** In layout points, so snapping feels the same at every canvas size. */
const SNAP_DISTANCE = 6;
const SNAP_ANGLE_DEGREES = 5;

export const NO_GUIDES: SnapGuides = {
  verticalCenter: false,
  horizontalCenter: false,
  rightAngle: false
};

/**
 * Snaps `transform` to the card's center lines and to right angles. A property that has not changed
 * since `start` is left alone. `canvasSize` is the card's size in layout points.
 */
export function snapSticker(
  start: StickerTransform,
  transform: StickerTransform,
  canvasSize: Size
): { transform: StickerTransform; guides: SnapGuides } {
  "worklet";
  const { x, y, scale, rotation } = transform;
  const nearestRightAngle = 90 * Math.round(rotation / 90);
  const guides = {
    verticalCenter: x !== start.x && Math.abs(x - 0.5) * canvasSize.width <= SNAP_DISTANCE,
    horizontalCenter: y !== start.y && Math.abs(y - 0.5) * canvasSize.height <= SNAP_DISTANCE,
    rightAngle:
      rotation !== start.rotation && Math.abs(rotation - nearestRightAngle) <= SNAP_ANGLE_DEGREES
  };
  return {
    transform: {
      x: guides.verticalCenter ? 0.5 : x,
      y: guides.horizontalCenter ? 0.5 : y,
      scale,
      rotation: guides.rightAngle ? nearestRightAngle % 360 : rotation
    },
    guides
  };
}

export function hasNewGuide(previous: SnapGuides, next: SnapGuides): boolean {
  "worklet";
  return (
    (next.verticalCenter && !previous.verticalCenter) ||
    (next.horizontalCenter && !previous.horizontalCenter) ||
    (next.rightAngle && !previous.rightAngle)
  );
}
