import type { EucalyptusVariety } from "../../motifs/botanical/EucalyptusSprig";
import type { Placement } from "../../paths/placement";

/** The parts of one floral arrangement. */
export type SwagShape = Record<
  EucalyptusVariety | "berries" | "blossoms" | "whiteRoses" | "blushRoses" | "peonies",
  readonly Placement[]
>;

/** The swags are drawn for an arch of this width. */
export const REFERENCE_ARCH_WIDTH = 770;

/** The origin is the center of the arch's semicircle. */
export const TOP_SWAG: SwagShape = {
  willow: [
    { x: 150, y: -356, rotation: 112, scale: 1.05 },
    { x: -170, y: -360, rotation: 56, scale: 0.95 },
    { x: -404, y: 40, rotation: -176, scale: 1.1, isMirrored: true },
    { x: -340, y: -210, rotation: -138, scale: 0.95, isMirrored: true },
    { x: -200, y: -320, rotation: 84, scale: 0.95 },
    { x: -260, y: -280, rotation: -48, scale: 0.78 },
    { x: -10, y: -380, rotation: 78, scale: 0.95 },
    { x: 330, y: -200, rotation: 150, scale: 1 }
  ],
  silverDollar: [
    { x: 246, y: -300, rotation: 138, scale: 1 },
    { x: 20, y: -388, rotation: 96, scale: 1.12 },
    { x: -200, y: -346, rotation: 66, scale: 1.15 },
    { x: -398, y: 20, rotation: -172, scale: 1, isMirrored: true },
    { x: -362, y: -190, rotation: -158, scale: 1.12, isMirrored: true },
    { x: -260, y: -290, rotation: -22, scale: 0.72 }
  ],
  babyBlue: [
    { x: 380, y: -70, rotation: 168, scale: 0.8 },
    { x: -396, y: 190, rotation: -180, scale: 0.85, isMirrored: true },
    { x: -220, y: -340, rotation: 26, scale: 0.72 },
    { x: -300, y: -270, rotation: -58, scale: 0.8, isMirrored: true },
    { x: 90, y: -362, rotation: 112, scale: 0.8 },
    { x: 230, y: -320, rotation: 104, scale: 0.85 },
    { x: -410, y: -60, rotation: -156, scale: 0.9, isMirrored: true }
  ],
  berries: [
    { x: -180, y: -380, rotation: 14, scale: 0.75 },
    { x: -366, y: -220, rotation: -76, scale: 0.75 },
    { x: 130, y: -392, rotation: 36, scale: 0.6 }
  ],
  blossoms: [
    { x: -78, y: -372, rotation: 0, scale: 0.22 },
    { x: -392, y: -90, rotation: 40, scale: 0.22 },
    { x: 186, y: -342, rotation: 0, scale: 0.2 },
    { x: -402, y: 126, rotation: 0, scale: 0.19 }
  ],
  whiteRoses: [
    { x: -160, y: -354, rotation: 18, scale: 0.68 },
    { x: -366, y: -168, rotation: -30, scale: 0.62 }
  ],
  blushRoses: [
    { x: 124, y: -366, rotation: 24, scale: 0.46 },
    { x: -402, y: 66, rotation: -16, scale: 0.42 }
  ],
  peonies: [{ x: -274, y: -282, rotation: -32, scale: 0.9 }]
};

/** The origin is the arch's bottom-right corner. */
export const BOTTOM_SWAG: SwagShape = {
  willow: [
    { x: 14, y: -150, rotation: 14, scale: 1, isMirrored: true },
    { x: -110, y: -10, rotation: -88, scale: 0.95, isMirrored: true }
  ],
  silverDollar: [
    { x: 14, y: -90, rotation: 8, scale: 0.95, isMirrored: true },
    { x: -70, y: -2, rotation: -100, scale: 0.82 }
  ],
  babyBlue: [
    { x: 10, y: -200, rotation: -2, scale: 0.95, isMirrored: true },
    { x: -190, y: 0, rotation: -108, scale: 0.85 }
  ],
  berries: [{ x: 24, y: -56, rotation: 64, scale: 0.68 }],
  blossoms: [
    { x: 22, y: -172, rotation: 0, scale: 0.2 },
    { x: -132, y: -2, rotation: 30, scale: 0.19 }
  ],
  whiteRoses: [{ x: 16, y: -108, rotation: 14, scale: 0.52 }],
  blushRoses: [{ x: -82, y: 2, rotation: -24, scale: 0.42 }],
  peonies: [{ x: -2, y: -22, rotation: 12, scale: 0.68 }]
};
