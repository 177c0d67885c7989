import { getSafeArea } from "./cardDimensions";
import { layoutTextSlot } from "./layoutTextSlot";
import { measureTextWidth } from "./measureText";
import { resolveDesignLayout } from "./resolveLayout";
import { getStickerBounds, sortBackToFront } from "./stickerGeometry";
import { styleCardText } from "./styleCardText";
import { getPalette } from "../../data/palettes";
import type { Card, PhotoAsset, SizeKey } from "../../types/card";
import type { Palette } from "../../types/catalog";
import type { DeviceLocale, ResolvedLayout, Scene, SceneWarning } from "../../types/scene";
import { containsRect } from "../geometry/rects";

type ComposeOptions = {
  sizeKey: SizeKey;
  locale: DeviceLocale;
  photo: PhotoAsset | null;
  layout: ResolvedLayout;
  palette: Palette;
};

function findMarginWarnings(scene: Omit<Scene, "warnings">): SceneWarning[] {
  const textWarnings = scene.textBlocks
    .filter((block) => !containsRect(scene.safeArea, block.bounds))
    .map(({ field }): SceneWarning => ({ kind: "textOutsideMargin", field }));
  const stickerWarnings = scene.stickers
    .filter((placement) => !containsRect(scene.safeArea, getStickerBounds(placement, scene)))
    .map(({ id }): SceneWarning => ({ kind: "stickerOutsideMargin", placementId: id }));
  return [...textWarnings, ...stickerWarnings];
}

/** Lays out `card` with an explicit `layout` and `palette`. */
export function composeScene(
  card: Card,
  { sizeKey, locale, photo, layout, palette }: ComposeOptions
): Scene {
  const texts = styleCardText(card, { fontSizes: layout.fontSizes, palette, locale });
  const slots = layout.textSlots.map((slot) =>
    layoutTextSlot(slot, { texts, alignment: card.alignment, measureWidth: measureTextWidth })
  );
  const scene = {
    width: layout.width,
    height: layout.height,
    sizeKey,
    designId: card.designId,
    frameId: card.frameId,
    palette,
    safeArea: getSafeArea(layout),
    photo: photo &&
      layout.photoSlot && { asset: photo, slot: layout.photoSlot, transform: card.photoTransform },
    textBlocks: slots.flatMap((slot) => slot.blocks),
    dividers: slots.flatMap((slot) => slot.dividers),
    stickers: sortBackToFront(card.stickers)
  };
  const cutOffWarnings = slots
    .flatMap((slot) => slot.cutOffFields)
    .map((field): SceneWarning => ({ kind: "textCutOff", field }));
  return { ...scene, warnings: [...cutOffWarnings, ...findMarginWarnings(scene)] };
}

/** Lays out `card` at `sizeKey`. `photo` is the asset that `card.photoId` refers to. */
export function buildScene(
  card: Card,
  sizeKey: SizeKey,
  locale: DeviceLocale,
  photo: PhotoAsset | null = null
): Scene {
  return composeScene(card, {
    sizeKey,
    locale,
    photo,
    layout: resolveDesignLayout(card.designId, sizeKey, photo !== null),
    palette: getPalette(card.paletteId)
  });
}
