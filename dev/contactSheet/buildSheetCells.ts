import { designs, getTemplate } from "../../src/data/designs";
import { frames } from "../../src/data/frames";
import { sizeKeys } from "../../src/data/outputSizes";
import { palettes } from "../../src/data/palettes";
import { typeStyles } from "../../src/data/typeStyles";
import { createCard } from "../../src/services/cards/createCard";
import { buildScene } from "../../src/services/layout/buildScene";
import type { Card } from "../../src/types/card";
import type { Scene } from "../../src/types/scene";
import { SAMPLE_PHOTO } from "../samples/samplePhoto";
import { LONGEST_MESSAGE, SAMPLE_LOCALE, TYPICAL_FIELDS } from "../samples/sampleText";

type SheetCell = { label: string; scene: Scene };

type Variants = Record<string, Partial<Card>>;

const VARIANTS_BY_PARAMETER: Record<string, Variants> = {
  photo: { no: {}, yes: { photoId: SAMPLE_PHOTO.id } },
  text: {
    default: {},
    names: { recipient: "Maya", sender: "Love, Sam" },
    filled: TYPICAL_FIELDS,
    longest: { message: LONGEST_MESSAGE },
    none: { heading: "", message: "" }
  },
  frame: Object.fromEntries(frames.map(({ id }) => [id, { frameId: id }])),
  type: Object.fromEntries(typeStyles.map(({ id }) => [id, { typeStyleId: id }])),
  palette: Object.fromEntries(palettes.map(({ id }) => [id, { paletteId: id }])),
  size: Object.fromEntries(sizeKeys.map((sizeKey) => [sizeKey, { sizeKey }]))
};

/** Reads a comma-separated query parameter, in which "all" stands for `allValues`. */
export function parseListParameter(value: string, allValues: string[]): string[] {
  return value === "all" ? allValues : value.split(",");
}

/** Returns one cell per combination of the values that `query` lists. */
export function buildSheetCells(query: URLSearchParams): SheetCell[] {
  const designIds = parseListParameter(
    query.get("design") ?? "all",
    designs.map(({ id }) => id)
  );
  let cells = designIds.map((id) => ({
    label: id,
    card: createCard(getTemplate(id === "blank" ? null : id), {
      id,
      now: new Date(),
      locale: SAMPLE_LOCALE
    })
  }));
  for (const [parameter, variants] of Object.entries(VARIANTS_BY_PARAMETER)) {
    const value = query.get(parameter);
    if (value !== null) {
      const names = parseListParameter(value, Object.keys(variants));
      cells = cells.flatMap(({ label, card }) =>
        names.map((name) => ({
          label: `${label} ${parameter}=${name}`,
          card: { ...card, ...variants[name] }
        }))
      );
    }
  }
  return cells.map(({ label, card }) => ({
    label,
    scene: buildScene(
      card,
      card.sizeKey,
      SAMPLE_LOCALE,
      card.photoId === null ? null : SAMPLE_PHOTO
    )
  }));
}
