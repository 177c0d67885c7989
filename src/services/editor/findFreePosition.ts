import { range } from "es-toolkit/math";

import { STICKER_BASE_SIZE } from "../../data/cardRules";
import type { Point } from "../../types/geometry";
import type { Scene } from "../../types/scene";
import { sumNumbers } from "../geometry/numbers";
import { createCenteredRect, getOverlapArea, insetRect } from "../geometry/rects";
import { resolveDesignLayout } from "../layout/resolveLayout";
import { getStickerBounds } from "../layout/stickerGeometry";

const GRID_STEP_COUNT = 10;

/**
 * The cost per square card unit that a sticker covers. It is negative for text slots, which hold no
 * artwork.
 */
const OVERLAP_WEIGHTS = { textLine: 200, sticker: 50, photo: 2, textSlot: -1 };

/** Returns the normalized center, inside the safe area, where a new sticker covers the least. */
export function findFreePosition(scene: Scene): Point {
  const { textSlots, photoSlot } = resolveDesignLayout(
    scene.designId,
    scene.sizeKey,
    scene.photo !== null
  );
  const textLines = scene.textBlocks.flatMap((block) => block.lines);
  const regions = [
    ...textLines.map(({ rect }) => ({ rect, weight: OVERLAP_WEIGHTS.textLine })),
    ...textSlots.map(({ rect }) => ({ rect, weight: OVERLAP_WEIGHTS.textSlot })),
    ...scene.stickers.map((placement) => ({
      rect: getStickerBounds(placement, scene),
      weight: OVERLAP_WEIGHTS.sticker
    })),
    ...(photoSlot ? [{ rect: photoSlot.rect, weight: OVERLAP_WEIGHTS.photo }] : [])
  ];

  function getCost(center: Point): number {
    const stickerRect = createCenteredRect(center, {
      width: STICKER_BASE_SIZE,
      height: STICKER_BASE_SIZE
    });
    return sumNumbers(
      regions.map(({ rect, weight }) => weight * getOverlapArea(rect, stickerRect))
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
