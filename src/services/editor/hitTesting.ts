import type { StickerPlacement, StickerTransform } from "../../types/card";
import type { GestureTarget, Selection } from "../../types/editor";
import type { Point, Rect, Size } from "../../types/geometry";
import type { ScenePhoto, SceneTextBlock } from "../../types/scene";
import { containsPoint, getRectCenter, insetRect } from "../geometry/rects";
import { isPointInRotatedRect, rotateVector } from "../geometry/rotation";
import { getStickerRect } from "../layout/stickerGeometry";

/** The movable contents of the canvas. Points passed with it are in card units. */
export type CanvasModel = {
  cardSize: Size;
  /** The card's position on the stage, in layout points. */
  cardRect: Rect;
  /** Layout points per card unit. */
  unitSize: number;
  /** Back to front. */
  stickers: StickerPlacement[];
  selectedSticker: StickerPlacement | null;
  photo: ScenePhoto | null;
};

// In layout points.
const MIN_STICKER_TOUCH_SIZE = 52;
const HANDLE_TOUCH_RADIUS = 22;
const TEXT_TOUCH_SLOP = 16;

export function convertToCardPoint({ cardRect, unitSize }: CanvasModel, stagePoint: Point): Point {
  "worklet";
  return { x: (stagePoint.x - cardRect.x) / unitSize, y: (stagePoint.y - cardRect.y) / unitSize };
}

/** Returns the sticker's square, enlarged when it is too small to touch. */
export function getStickerTouchRect(
  transform: StickerTransform,
  cardSize: Size,
  unitSize: number
): Rect {
  "worklet";
  const rect = getStickerRect(transform, cardSize);
  return insetRect(rect, Math.min(0, (rect.width - MIN_STICKER_TOUCH_SIZE / unitSize) / 2));
}

/** Returns the offset of `handle` from the selected sticker's center if `point` touches it. */
export function findTouchedHandle(
  { selectedSticker, cardSize, unitSize }: CanvasModel,
  point: Point,
  handle: "delete" | "resize"
): Point | null {
  "worklet";
  if (selectedSticker === null) {
    return null;
  }
  const rect = getStickerTouchRect(selectedSticker, cardSize, unitSize);
  const center = getRectCenter(rect);
  const cornerOffset = handle === "resize" ? rect.width / 2 : -rect.width / 2;
  const offset = rotateVector({ x: cornerOffset, y: cornerOffset }, selectedSticker.rotation);
  const distance = Math.hypot(center.x + offset.x - point.x, center.y + offset.y - point.y);
  return distance * unitSize <= HANDLE_TOUCH_RADIUS ? offset : null;
}

function findTouchedSticker(
  { stickers, cardSize, unitSize }: CanvasModel,
  point: Point
): StickerPlacement | undefined {
  "worklet";
  return stickers
    .filter((placement) =>
      isPointInRotatedRect(
        point,
        getStickerTouchRect(placement, cardSize, unitSize),
        placement.rotation
      )
    )
    .pop();
}

function findTouchedPhoto({ photo }: CanvasModel, point: Point): ScenePhoto | null {
  "worklet";
  return photo && isPointInRotatedRect(point, photo.slot.rect, photo.slot.rotation) ? photo : null;
}

/** Two fingers act on the selected sticker from anywhere, since it may be too small for both. */
export function findGestureTarget(
  model: CanvasModel,
  point: Point,
  pointerCount: number
): GestureTarget | null {
  "worklet";
  const { selectedSticker } = model;
  if (selectedSticker && pointerCount > 1) {
    return { kind: "sticker", placement: selectedSticker };
  }
  const handleOffset = findTouchedHandle(model, point, "resize");
  if (selectedSticker && handleOffset) {
    return { kind: "stickerHandle", placement: selectedSticker, handleOffset };
  }
  const placement = findTouchedSticker(model, point);
  if (placement) {
    return { kind: "sticker", placement };
  }
  const photo = findTouchedPhoto(model, point);
  return photo && { kind: "photo", photo };
}

export function findTapSelection(
  model: CanvasModel,
  textBlocks: readonly SceneTextBlock[],
  point: Point
): Selection | null {
  const placement = findTouchedSticker(model, point);
  if (placement) {
    return { kind: "sticker", placementId: placement.id };
  }
  if (findTouchedPhoto(model, point)) {
    return { kind: "photo" };
  }
  if (
    textBlocks.length === 0 &&
    model.selectedSticker === null &&
    containsPoint({ x: 0, y: 0, ...model.cardSize }, point)
  ) {
    return { kind: "text", field: "heading" };
  }
  const block =
    textBlocks.find(({ bounds }) => containsPoint(bounds, point)) ??
    textBlocks.find(({ bounds }) =>
      containsPoint(insetRect(bounds, -TEXT_TOUCH_SLOP / model.unitSize), point)
    );
  return block ? { kind: "text", field: block.field } : null;
}
