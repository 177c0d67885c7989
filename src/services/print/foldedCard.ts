import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { getPalette } from "../../data/palettes";
import type { Card } from "../../types/card";
import type { Layout, Palette } from "../../types/catalog";
import type { PaperKey } from "../../types/print";
import type { DeviceLocale, Scene } from "../../types/scene";
import { composeScene } from "../layout/buildScene";
import { resolveLayout } from "../layout/resolveLayout";

extend([a11yPlugin]);

const PAPER_COLOR = "#FFFFFF";
const DARKENING_STEP = 0.03;
const ORNAMENT_SIZE = { width: 400, height: 40 };
const ORNAMENT_GAP = 56;

const INSIDE_LAYOUT: Layout = {
  textSlots: [
    {
      fields: ["message", "event", "sender"],
      rect: { x: 0.07, y: 0.13, width: 0.86, height: 0.78 }
    }
  ],
  fontSizes: { heading: 0, body: 56 }
};

function darkenUntilReadable(color: string): string {
  let readableColor = colord(color);
  while (!readableColor.isReadable(PAPER_COLOR)) {
    readableColor = colord(readableColor.darken(DARKENING_STEP).desaturate(DARKENING_STEP).toHex());
  }
  return readableColor.toHex();
}

function createPaperPalette(palette: Palette): Palette {
  return {
    ...palette,
    background: PAPER_COLOR,
    text: colord(palette.background).isDark() ? palette.background : palette.text,
    primary: darkenUntilReadable(palette.primary)
  };
}

/** Returns the card without the fields that a folded card shows inside. */
export function removeInsideFields(card: Card): Card {
  return {
    ...card,
    message: "",
    sender: "",
    eventDate: null,
    eventTime: null,
    eventLocation: null
  };
}

/** Lays out the inside page, which has the paper's aspect ratio, or `null` if it has no text. */
export function buildInsideScene(
  card: Card,
  paperKey: PaperKey,
  locale: DeviceLocale
): Scene | null {
  const scene = composeScene(
    { ...card, designId: null, frameId: null, stickers: [] },
    {
      sizeKey: paperKey,
      locale,
      photo: null,
      layout: resolveLayout(INSIDE_LAYOUT, paperKey),
      palette: createPaperPalette(getPalette(card.paletteId))
    }
  );
  const [firstBlock] = scene.textBlocks;
  if (firstBlock === undefined) {
    return null;
  }
  const ornament = {
    ...ORNAMENT_SIZE,
    x: (scene.width - ORNAMENT_SIZE.width) / 2,
    y: firstBlock.bounds.y - ORNAMENT_GAP - ORNAMENT_SIZE.height
  };
  return { ...scene, dividers: [ornament, ...scene.dividers] };
}
