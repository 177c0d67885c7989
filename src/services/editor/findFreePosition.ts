import { range } from "es-toolkit/math";

import { STICKER_BASE_SIZE } from "../../data/cardRules";
import type { Point } from "../../types/geometry";
import type { Scene } from "../../types/scene";
import { sumNumbers } from "../geometry/numbers";
import { createCenteredRect, getOverlapArea, getRectCenter, insetRect } from "../geometry/rects";
import { getStickerBounds } from "../layout/stickerGeometry";

const GRID_STEP_COUNT = 8;
/** Covering text is worse than covering the photo or another sticker. */
const TEXT_OVERLAP_WEIGHT = 4;

/** Returns the normalized center, inside the safe area, where a new sticker covers the least. */
export function findFreePosition(scene: Scene): Point {
  const obstacles = [
    ...scene.textBlocks.map((block) => ({ rect: block.bounds, weight: TEXT_OVERLAP_WEIGHT })),
    ...scene.stickers.map((placement) => ({ rect: getStickerBounds(placement, scene), weight: 1 })),
    ...(scene.photo ? [{ rect: scene.photo.slot.rect, weight: 1 }] : [])
  ];
  // Artwork is sparsest near the text, so the distance to the text breaks ties.
  const preferredCenter = getRectCenter(scene.textBlocks.at(-1)?.bounds ?? scene.safeArea);

  function getCost(center: Point): number {
    const stickerRect = createCenteredRect(center, {
      width: STICKER_BASE_SIZE,
      height: STICKER_BASE_SIZE
    });
    const overlapCost = sumNumbers(
      obstacles.map(({ rect, weight }) => weight * getOverlapArea(rect, stickerRect))
    );
    return (
      overlapCost +
      Math.hypot(center.x - preferredCenter.x, center.y - preferredCenter.y) / scene.height
    );
  }

  const area = insetRect(scene.safeArea, STICKER_BASE_SIZE / 2);
  const fractions = range(GRID_STEP_COUNT + 1).map((step) => 1 - step / GRID_STEP_COUNT);
  const { center } = fractions
    .flatMap((y) =>
      fractions.map((x) => ({ x: area.x + x * area.width, y: area.y + y * area.height }))
    )
    .map((candidate) => ({ center: candidate, cost: getCost(candidate) }))
    .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
  return { x: center.x / scene.width, y: center.y / scene.height };
}
