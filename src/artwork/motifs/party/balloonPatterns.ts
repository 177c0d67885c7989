import type { Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath, HEART_PATH, SPARKLE_PATH } from "../../paths/shapes";

export type BalloonPattern = "dots" | "stripes" | "panels" | "sparkles" | "hearts" | "daisies";

const STRIPES_PATH = [
  "M-63-89Q0-66 63-89L72-81Q0-52-72-81Z",
  "M-89-58Q0-24 89-58L94-46Q0-8-94-46Z",
  "M-100-16Q0 24 100-16L99.6-2Q0 41-99.6-2Z",
  "M-94 28Q0 70 94 28L89 42Q0 86-89 42Z",
  "M-73 71Q0 107 73 71L63 84Q0 119-63 84Z"
].join("");
const PANELS_PATH = [
  "M0-112C26-90 24 60 0 124C-24 60-26-90 0-112Z",
  "M0-112C48-110 80-68 80-14C80 50 40 108 0 124C28 100 52 48 52-14C52-66 32-106 0-112Z",
  "M0-112C-48-110-80-68-80-14C-80 50-40 108 0 124C-28 100-52 48-52-14C-52-66-32-106 0-112Z"
].join("");
const DAISY_PETAL_PATH = "M0-4C-8-9-6-19 0-19C6-19 8-9 0-4Z";

/** A row of marks around the balloon. `longitudes` are in degrees from the vertical axis. */
type PatternRow = { y: number; radius: number; longitudes: readonly number[] };

const DENSE_ROWS: readonly PatternRow[] = [
  { y: -100, radius: 52, longitudes: [0] },
  { y: -78, radius: 74, longitudes: [-52, -17, 17, 52] },
  { y: -48, radius: 93, longitudes: [-62, -30, 0, 30, 62] },
  { y: -16, radius: 100, longitudes: [-46, -15, 15, 46] },
  { y: 16, radius: 97, longitudes: [-62, -30, 0, 30, 62] },
  { y: 48, radius: 86, longitudes: [-46, -15, 15, 46] },
  { y: 80, radius: 64, longitudes: [-36, 0, 36] }
];
const SPARSE_ROWS: readonly PatternRow[] = [
  { y: -88, radius: 64, longitudes: [-28, 28] },
  { y: -48, radius: 93, longitudes: [-46, 0, 46] },
  { y: -6, radius: 100, longitudes: [-22, 22] },
  { y: 34, radius: 90, longitudes: [-48, 0, 48] },
  { y: 72, radius: 66, longitudes: [-26, 26] }
];

/** Marks shrink and rows curve upward toward the outline, which makes the surface look round. */
function createMarkPlacements(rows: readonly PatternRow[], markScale: number): Placement[] {
  return rows.flatMap(({ y, radius, longitudes }) =>
    longitudes.map((longitude) => {
      const radians = (longitude * Math.PI) / 180;
      return {
        x: radius * Math.sin(radians),
        y: y + 12 * Math.cos(radians),
        scale: markScale * (0.45 + 0.55 * Math.cos(radians)),
        rotation: -0.3 * longitude
      };
    })
  );
}

/**
 * Returns `pattern` in the coordinates of `Balloon`. It lies inside the outline, without a clip.
 */
export function buildBalloonPatternPath(pattern: BalloonPattern): string {
  switch (pattern) {
    case "stripes":
      return STRIPES_PATH;
    case "panels":
      return PANELS_PATH;
    case "dots":
      return repeatPath(buildCirclePath(0, 0, 9), createMarkPlacements(DENSE_ROWS, 1));
    case "sparkles":
      return repeatPath(SPARKLE_PATH, createMarkPlacements(SPARSE_ROWS, 1.6));
    case "hearts":
      return repeatPath(HEART_PATH, createMarkPlacements(SPARSE_ROWS, 1.3));
    case "daisies":
      return repeatPath(
        buildRadialPath(DAISY_PETAL_PATH, 6),
        createMarkPlacements(SPARSE_ROWS, 1.05)
      );
  }
}
