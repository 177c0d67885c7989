// These functions run on the UI thread during a gesture. A worklet can call only the worklets that
// are defined above it.
import { clampStickerTransform, setStickerTransform } from "./stickerEdits";
import type { Card, PhotoTransform, StickerPlacement, StickerTransform } from "../../types/card";
import type { DraftTransform, GestureTarget, TransformDelta } from "../../types/editor";
import type { Point, Size } from "../../types/geometry";
import type { ScenePhoto } from "../../types/scene";
import { convertRadiansToDegrees, rotateVector } from "../geometry/rotation";
import { clampPhotoTransform, getImageRect } from "../layout/photoCrop";

export const IDENTITY_DELTA: TransformDelta = {
  translation: { x: 0, y: 0 },
  scale: 1,
  rotation: 0
};

function movePhoto({ asset, slot, transform }: ScenePhoto, delta: TransformDelta): PhotoTransform {
  "worklet";
  const start = clampPhotoTransform(transform, asset, slot.rect);
  const scale = start.scale * delta.scale;
  const imageRect = getImageRect({ ...start, scale }, asset, slot.rect);
  const translation = rotateVector(delta.translation, -slot.rotation);
  return clampPhotoTransform(
    {
      x: start.x - translation.x / imageRect.width,
      y: start.y - translation.y / imageRect.height,
      scale
    },
    asset,
    slot.rect
  );
}

function moveSticker(
  start: StickerTransform,
  delta: TransformDelta,
  cardSize: Size
): StickerTransform {
  "worklet";
  return clampStickerTransform({
    x: start.x + delta.translation.x / cardSize.width,
    y: start.y + delta.translation.y / cardSize.height,
    scale: start.scale * delta.scale,
    rotation: start.rotation + delta.rotation
  });
}

/** Converts a drag of the corner handle into a scale and a rotation about the sticker's center. */
function getHandleDelta(handleOffset: Point, translation: Point): TransformDelta {
  "worklet";
  const x = handleOffset.x + translation.x;
  const y = handleOffset.y + translation.y;
  return {
    translation: IDENTITY_DELTA.translation,
    scale: Math.hypot(x, y) / Math.hypot(handleOffset.x, handleOffset.y),
    rotation: convertRadiansToDegrees(Math.atan2(y, x) - Math.atan2(handleOffset.y, handleOffset.x))
  };
}

export function applyDelta(
  target: GestureTarget,
  delta: TransformDelta,
  cardSize: Size
): DraftTransform {
  "worklet";
  if (target.kind === "photo") {
    return { kind: "photo", transform: movePhoto(target.photo, delta) };
  }
  const stickerDelta =
    target.kind === "stickerHandle"
      ? getHandleDelta(target.handleOffset, delta.translation)
      : delta;
  return {
    kind: "sticker",
    placementId: target.placement.id,
    transform: moveSticker(target.placement, stickerDelta, cardSize)
  };
}

/** Returns the transform that the canvas shows for `placement`. */
export function getVisibleTransform(
  placement: StickerPlacement,
  draft: DraftTransform | null
): StickerTransform {
  "worklet";
  return draft?.kind === "sticker" && draft.placementId === placement.id
    ? draft.transform
    : placement;
}

export function commitDraft(card: Card, draft: DraftTransform): Card {
  return draft.kind === "photo"
    ? { ...card, photoTransform: draft.transform }
    : setStickerTransform(card, draft.placementId, draft.transform);
}
