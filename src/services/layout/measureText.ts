import { splitGraphemes } from "unicode-segmenter/grapheme";

import { estimateFallbackWidth } from "./estimateFallbackWidth";
import fontMetricsTable from "../../../assets/generated/fontMetrics.json";
import type { CardFont } from "../../types/catalog";

/** `advances`, `leftClasses` and `rightClasses` have one entry per code unit of `characters`. */
export type FontMetrics = {
  unitsPerEm: number;
  characters: string;
  advances: number[];
  leftClasses: number[];
  rightClasses: number[];
  /** Pair adjustments, indexed by the first glyph's left class and the second's right class. */
  kerning: number[][];
};

/** Returns the width of `text` in em. */
export type TextMeasurer = (text: string, font: CardFont) => number;

type Glyph = { advance: number; rightClass: number; kerningByRightClass: number[] };

const metricsByFont: Record<CardFont, FontMetrics> = fontMetricsTable.fonts;
const glyphMapsByFont = new Map<CardFont, Map<number, Glyph>>();

function buildGlyphMap(metrics: FontMetrics): Map<number, Glyph> {
  return new Map(
    metrics.advances.map((advance, index) => [
      metrics.characters.charCodeAt(index),
      {
        advance,
        rightClass: metrics.rightClasses[index] ?? 0,
        kerningByRightClass: metrics.kerning[metrics.leftClasses[index] ?? 0] ?? []
      }
    ])
  );
}

function getGlyphMap(font: CardFont): Map<number, Glyph> {
  let glyphMap = glyphMapsByFont.get(font);
  if (glyphMap === undefined) {
    glyphMap = buildGlyphMap(metricsByFont[font]);
    glyphMapsByFont.set(font, glyphMap);
  }
  return glyphMap;
}

/** Returns the kerned width of `text` in em, or `null` when `font` lacks one of its glyphs. */
function measureGlyphs(text: string, font: CardFont): number | null {
  const glyphMap = getGlyphMap(font);
  let width = 0;
  let previousGlyph: Glyph | undefined;
  for (let index = 0; index < text.length; index += 1) {
    const glyph = glyphMap.get(text.charCodeAt(index));
    if (glyph === undefined) {
      return null;
    }
    width += glyph.advance + (previousGlyph?.kerningByRightClass[glyph.rightClass] ?? 0);
    previousGlyph = glyph;
  }
  return width / metricsByFont[font].unitsPerEm;
}

export function needsFallbackFont(text: string, font: CardFont): boolean {
  return measureGlyphs(text, font) === null;
}

/** Returns the width of NFC-normalized `text` in em. Glyphs that `font` lacks are estimated. */
export function measureTextWidth(text: string, font: CardFont): number {
  const exactWidth = measureGlyphs(text, font);
  if (exactWidth !== null) {
    return exactWidth;
  }
  let width = 0;
  for (const grapheme of splitGraphemes(text)) {
    width += measureGlyphs(grapheme, font) ?? estimateFallbackWidth(grapheme);
  }
  return width;
}
