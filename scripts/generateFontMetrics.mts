// Writes assets/generated/fontMetrics.json, the table that measureText reads.
import * as harfbuzz from "harfbuzzjs";
import { readFileSync, writeFileSync } from "node:fs";

import { CARD_FONT_PATHS } from "./support/cardFontPaths";
import type { FontMetrics } from "../src/services/layout/measureText";

const OUTPUT_PATH = "assets/generated/fontMetrics.json";

/** Latin, Vietnamese, Cyrillic and common punctuation. Other glyphs get an advance only. */
const KERNED_CHARACTERS =
  /[\u0020-\u017f\u01a0-\u01b0\u0218-\u021b\u0400-\u045f\u0490\u0491\u1ea0-\u1ef9\u2010-\u2026]/;

/** Groups equal vectors. Class 0 is the zero vector, which means "no kerning". */
function classifyVectors(vectors: number[][]): { classIndexes: number[]; classes: number[][] } {
  const zeroVector = vectors[0]?.map(() => 0) ?? [];
  const classesByKey = new Map([zeroVector, ...vectors].map((vector) => [vector.join(), vector]));
  const keys = [...classesByKey.keys()];
  return {
    classIndexes: vectors.map((vector) => keys.indexOf(vector.join())),
    classes: [...classesByKey.values()]
  };
}

function transposeMatrix(matrix: number[][]): number[][] {
  return (matrix[0] ?? []).map((_, columnIndex) => matrix.map((row) => row[columnIndex] ?? 0));
}

function buildFontMetrics(fontPath: string): FontMetrics {
  const face = new harfbuzz.Face(new harfbuzz.Blob(readFileSync(fontPath)));
  const font = new harfbuzz.Font(face);
  const buffer = new harfbuzz.Buffer();

  function measureShapedWidth(text: string): number {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);
    return buffer.getGlyphPositions().reduce((width, position) => width + position.xAdvance, 0);
  }

  const characters = [...face.collectUnicodes()]
    .filter((codePoint) => codePoint >= 0x20 && codePoint <= 0xffff)
    .map((codePoint) => String.fromCodePoint(codePoint));
  const glyphs = characters.map((character) => ({
    character,
    advance: measureShapedWidth(character)
  }));
  const kernedGlyphs = glyphs.filter((glyph) => KERNED_CHARACTERS.test(glyph.character));
  const pairAdjustments = kernedGlyphs.map((left) =>
    kernedGlyphs.map(
      (right) => measureShapedWidth(left.character + right.character) - left.advance - right.advance
    )
  );
  const rows = classifyVectors(pairAdjustments);
  const columns = classifyVectors(transposeMatrix(rows.classes));

  return {
    unitsPerEm: face.upem,
    characters: characters.join(""),
    advances: glyphs.map((glyph) => glyph.advance),
    leftClasses: glyphs.map((glyph) => rows.classIndexes[kernedGlyphs.indexOf(glyph)] ?? 0),
    rightClasses: glyphs.map((glyph) => columns.classIndexes[kernedGlyphs.indexOf(glyph)] ?? 0),
    kerning: transposeMatrix(columns.classes)
  };
}

const fonts = Object.fromEntries(
  Object.entries(CARD_FONT_PATHS).map(([font, fontPath]) => [font, buildFontMetrics(fontPath)])
);
writeFileSync(OUTPUT_PATH, JSON.stringify({ generatedBy: "npm run font-metrics", fonts }));
console.log(`Wrote ${OUTPUT_PATH}`);
