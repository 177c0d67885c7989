import { MAX_PHOTO_SCALE, MIN_PHOTO_SCALE } from "../../data/cardRules";
import type { PhotoTransform } from "../../types/card";
import type { Rect, Size } from "../../types/geometry";
import { clampNumber } from "../geometry/numbers";
import { createCenteredRect, scaleSize } from "../geometry/rects";

/** Returns the smallest size with the photo's aspect ratio that covers the slot. */
export function getCoverSize(photoSize: Size, slotSize: Size): Size {
  "worklet";
  return scaleSize(
    photoSize,
    Math.max(slotSize.width / photoSize.width, slotSize.height / photoSize.height)
  );
}

/** Returns the transform nearest to `transform` that leaves no part of the slot uncovered. */
export function clampPhotoTransform(
  transform: PhotoTransform,
  photoSize: Size,
  slotSize: Size
): PhotoTransform {
  "worklet";
  const scale = clampNumber(transform.scale, MIN_PHOTO_SCALE, MAX_PHOTO_SCALE);
  const imageSize = scaleSize(getCoverSize(photoSize, slotSize), scale);
  const maxX = Math.max(0, (1 - slotSize.width / imageSize.width) / 2);
  const maxY = Math.max(0, (1 - slotSize.height / imageSize.height) / 2);
  return {
    x: clampNumber(transform.x, -maxX, maxX),
    y: clampNumber(transform.y, -maxY, maxY),
    scale
  };
}

/** Returns the rectangle of the whole image, relative to the slot's top-left corner. */
export function getImageRect(transform: PhotoTransform, photoSize: Size, slotSize: Size): Rect {
  "worklet";
  const { x, y, scale } = clampPhotoTransform(transform, photoSize, slotSize);
  const imageSize = scaleSize(getCoverSize(photoSize, slotSize), scale);
  const center = {
    x: slotSize.width / 2 - x * imageSize.width,
    y: slotSize.height / 2 - y * imageSize.height
  };
  return createCenteredRect(center, imageSize);
}
