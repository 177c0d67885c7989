import type { BalloonTone } from "../../motifs/party/Balloon";
import type { BalloonPattern } from "../../motifs/party/balloonPatterns";
import type { Placement } from "../../paths/placement";

/** The origin is the midpoint of the text slot's top edge. */
export type ArrangedBalloon = Placement & {
  scale: number;
  rotation: number;
  ramp: "petal" | "gold" | "foliage";
  tone?: BalloonTone;
  pattern?: BalloonPattern;
  isStar?: boolean;
  ribbonLength?: number;
};

/** Back to front. Covers x in [-620, 620] and y in [-620, 0]. */
export const CANOPY_BALLOONS: readonly ArrangedBalloon[] = [
  { x: -430, y: -560, scale: 1.1, rotation: -10, ramp: "gold", tone: "faint" },
  { x: -170, y: -590, scale: 1.1, rotation: 4, ramp: "foliage", tone: "faint" },
  { x: 90, y: -580, scale: 1.1, rotation: -4, ramp: "petal", tone: "faint" },
  { x: 370, y: -570, scale: 1.1, rotation: 10, ramp: "foliage", tone: "faint" },
  { x: -520, y: -290, scale: 1, rotation: -10, ramp: "petal", tone: "faint" },
  { x: 520, y: -290, scale: 1, rotation: 10, ramp: "gold", tone: "faint" },
  { x: -180, y: -350, scale: 0.9, rotation: -4, ramp: "petal", tone: "faint" },
  { x: 190, y: -360, scale: 0.9, rotation: 6, ramp: "gold", tone: "faint" },
  { x: -495, y: -440, scale: 1, rotation: -14, ramp: "petal", pattern: "panels" },
  { x: -290, y: -490, scale: 1.02, rotation: -8, ramp: "petal", tone: "light" },
  { x: -50, y: -500, scale: 1, rotation: -5, ramp: "gold", tone: "light", pattern: "dots" },
  { x: 225, y: -510, scale: 1, rotation: 8, ramp: "petal" },
  { x: 465, y: -445, scale: 1.05, rotation: 13, ramp: "petal", tone: "light", pattern: "stripes" },
  {
    x: -365,
    y: -335,
    scale: 1.02,
    rotation: -11,
    ramp: "gold",
    pattern: "stripes",
    ribbonLength: 190
  },
  { x: 90, y: -385, scale: 0.86, rotation: 5, ramp: "foliage", tone: "light" },
  {
    x: 305,
    y: -300,
    scale: 1.12,
    rotation: 9,
    ramp: "foliage",
    pattern: "sparkles",
    ribbonLength: 146
  },
  {
    x: -235,
    y: -215,
    scale: 0.76,
    rotation: -9,
    ramp: "foliage",
    tone: "light",
    pattern: "panels",
    ribbonLength: 105
  },
  {
    x: -80,
    y: -305,
    scale: 1.2,
    rotation: -4,
    ramp: "petal",
    pattern: "daisies",
    ribbonLength: 112
  },
  { x: 125, y: -205, scale: 0.92, rotation: 10, ramp: "gold", isStar: true, ribbonLength: 118 },
  {
    x: -452,
    y: -145,
    scale: 0.98,
    rotation: -6,
    ramp: "foliage",
    pattern: "dots",
    ribbonLength: 400
  },
  {
    x: 445,
    y: -135,
    scale: 0.94,
    rotation: 4,
    ramp: "petal",
    tone: "pale",
    pattern: "hearts",
    ribbonLength: 440
  }
];

/** Back to front. Leaves the center to a photo of radius 260 at (0, -330). */
export const PHOTO_BALLOONS: readonly ArrangedBalloon[] = [
  { x: -400, y: -660, scale: 1.1, rotation: -10, ramp: "gold", tone: "faint" },
  { x: -70, y: -680, scale: 1.1, rotation: 4, ramp: "foliage", tone: "faint" },
  { x: 360, y: -670, scale: 1.1, rotation: 10, ramp: "foliage", tone: "faint" },
  { x: -510, y: -350, scale: 1.05, rotation: -10, ramp: "petal", tone: "faint" },
  { x: 510, y: -340, scale: 1.05, rotation: 10, ramp: "gold", tone: "faint" },
  { x: 150, y: -640, scale: 1, rotation: 8, ramp: "gold", tone: "light", pattern: "dots" },
  { x: -240, y: -585, scale: 1.02, rotation: -12, ramp: "petal", tone: "light" },
  { x: -470, y: -530, scale: 1, rotation: -14, ramp: "gold", pattern: "stripes" },
  { x: 470, y: -535, scale: 1.05, rotation: 13, ramp: "petal", tone: "light", pattern: "stripes" },
  {
    x: -345,
    y: -385,
    scale: 1.1,
    rotation: -11,
    ramp: "petal",
    pattern: "daisies",
    ribbonLength: 215
  },
  { x: 315, y: -460, scale: 1.08, rotation: 12, ramp: "foliage", pattern: "sparkles" },
  {
    x: -455,
    y: -185,
    scale: 0.9,
    rotation: -2,
    ramp: "foliage",
    pattern: "dots",
    ribbonLength: 420
  },
  {
    x: 468,
    y: -135,
    scale: 0.8,
    rotation: 7,
    ramp: "petal",
    tone: "pale",
    pattern: "hearts",
    ribbonLength: 440
  },
  { x: 345, y: -262, scale: 0.84, rotation: 14, ramp: "gold", isStar: true, ribbonLength: 175 }
];
