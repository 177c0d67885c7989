import { clampNumber } from "../../../services/geometry/numbers";
import type { Rect } from "../../../types/geometry";
import type { ResolvedLayout } from "../../../types/scene";
import { getTextEdges } from "../../paths/layoutBounds";
import type { Placement } from "../../paths/placement";

export type FlowerSpecies =
  | "bellflower"
  | "blossomSpray"
  | "coneflower"
  | "daisy"
  | "lupine"
  | "peony"
  | "poppy"
  | "tulip"
  | "yarrow";

export type PetalColor = "petal" | "blush" | "gold" | "white";

/** The placement is that of the flower head. */
export type Plant = Placement & {
  species: FlowerSpecies;
  color: PetalColor;
  scale: number;
  rotation: number;
};

/** `x` and `y` are fractions of the area that the plant is positioned in. */
type PlantRow = readonly [
  species: FlowerSpecies,
  color: PetalColor,
  x: number,
  y: number,
  scale: number,
  rotation: number
];

/** The height of the area under the text at which plants have their listed scale. */
const REFERENCE_BED_HEIGHT = 540;
const MIN_BED_TOP_RATIO = 0.55;

// Every list is in drawing order, back to front.

const MARGIN_PLANTS: PlantRow[] = [
  ["lupine", "petal", 0.036, 0.5, 1.12, 12],
  ["bellflower", "blush", 0.962, 0.56, 1, -12],
  ["yarrow", "blush", 0.028, 0.84, 0.8, -14],
  ["daisy", "gold", 0.086, 0.65, 0.54, 8],
  ["lupine", "gold", 0.958, 0.96, 1.05, 2],
  ["blossomSpray", "blush", 0.066, 1, 0.9, 12],
  ["tulip", "petal", 0.91, 0.93, 0.56, -9]
];

const OUTER_BED_PLANTS: PlantRow[] = [
  ["blossomSpray", "gold", 0.05, 0.62, 0.85, -12],
  ["poppy", "petal", 0.125, 0.215, 1.04, 16],
  ["peony", "blush", 0.885, 0.27, 1.04, -14],
  ["blossomSpray", "white", 0.955, 0.66, 1, 8],
  ["tulip", "blush", 0.06, 0.86, 0.66, -10],
  ["daisy", "white", 0.185, 0.6, 0.76, -12],
  ["daisy", "gold", 0.82, 0.62, 0.72, 14],
  ["tulip", "petal", 0.925, 0.92, 0.6, 12]
];

/** A photo replaces these. */
const INNER_BED_PLANTS: PlantRow[] = [
  ["lupine", "blush", 0.275, 0.48, 0.98, 6],
  ["yarrow", "gold", 0.715, 0.27, 0.95, -10],
  ["bellflower", "petal", 0.53, 0.6, 0.84, 2],
  ["coneflower", "gold", 0.395, 0.31, 0.8, -10],
  ["poppy", "petal", 0.665, 0.5, 0.86, -14],
  ["peony", "petal", 0.375, 0.68, 0.94, 10],
  ["blossomSpray", "gold", 0.215, 0.98, 0.9, -10],
  ["blossomSpray", "blush", 0.715, 0.96, 0.95, 10],
  ["daisy", "white", 0.56, 0.8, 0.62, 16]
];

/** Positioned in the photo's rectangle. */
const PLANTS_BEHIND_PHOTO: PlantRow[] = [
  ["lupine", "blush", 0.04, 0.42, 1, -20],
  ["yarrow", "gold", 0.95, 0.22, 0.85, 22]
];

const PLANTS_BELOW_PHOTO: PlantRow[] = [
  ["coneflower", "gold", 0.46, 0.82, 0.62, 6],
  ["daisy", "white", 0.575, 0.86, 0.54, -10],
  ["peony", "petal", 0.315, 0.77, 0.82, -14],
  ["poppy", "petal", 0.705, 0.79, 0.76, 14]
];

function positionPlants(rows: readonly PlantRow[], area: Rect, areaScale: number): Plant[] {
  return rows.map(([species, color, x, y, scale, rotation]) => ({
    species,
    color,
    x: area.x + x * area.width,
    y: area.y + y * area.height,
    scale: scale * areaScale,
    rotation
  }));
}

/** Returns the full-width area between the text and the card's bottom edge. */
export function getBedArea(layout: ResolvedLayout): Rect {
  const y = Math.max(getTextEdges(layout).bottom, MIN_BED_TOP_RATIO * layout.height);
  return { x: 0, y, width: layout.width, height: layout.height - y };
}

export function getMeadowScale(layout: ResolvedLayout): number {
  return clampNumber(getBedArea(layout).height / REFERENCE_BED_HEIGHT, 0.7, 1.06);
}

export function createBackdropPlants(layout: ResolvedLayout): Plant[] {
  const bedArea = getBedArea(layout);
  const marginArea = { ...bedArea, y: 0, height: bedArea.y };
  const scale = getMeadowScale(layout);
  const bedPlants = layout.photoSlot
    ? positionPlants(PLANTS_BEHIND_PHOTO, layout.photoSlot.rect, scale)
    : positionPlants([...INNER_BED_PLANTS, ...OUTER_BED_PLANTS], bedArea, scale);
  return [...positionPlants(MARGIN_PLANTS, marginArea, Math.min(scale, 1)), ...bedPlants];
}

export function createOverlayPlants(layout: ResolvedLayout): Plant[] {
  const rows = [...OUTER_BED_PLANTS, ...PLANTS_BELOW_PHOTO];
  return positionPlants(rows, getBedArea(layout), getMeadowScale(layout));
}
