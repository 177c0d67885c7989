import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { BackdropProps } from "../../../types/artwork";
import { createDarkRamp, createLightRamp } from "../../derivedRamps";
import { ClimbingRose, type ClimbingRoseShape } from "../../motifs/botanical/ClimbingRose";
import { Leaves } from "../../motifs/botanical/Leaves";
import { Lupine } from "../../motifs/botanical/Lupine";
import { Sprigs } from "../../motifs/botanical/Sprigs";
import { PaperLantern } from "../../motifs/party/PaperLantern";
import { RoundStroke } from "../../motifs/RoundStroke";
import { LightGlows } from "../../motifs/sky/LightGlows";
import { formatTransform } from "../../paths/placement";

/** The card height at which the plants have scale 1. */
const REFERENCE_HEIGHT = 1250;

/**
 * The origin is the card's bottom-left corner. Beside the text, the plant stays left of x = 128.
 */
const ROSE: ClimbingRoseShape = {
  sprigs: [
    { x: 20, y: -110, scale: 1.5, rotation: 14 },
    { x: 90, y: -100, scale: 1.2, rotation: 32 },
    { x: 10, y: -380, scale: 1.3, rotation: 6 },
    { x: -4, y: -580, scale: 1.2, rotation: 14 },
    { x: 0, y: -780, scale: 1.15, rotation: 10 }
  ],
  stemPath:
    "M60-100C130-260-10-380 40-520C90-640 0-740 40-860Q62-920 84-950M20-100C-10-260 90-340 70-470M44-620Q84-650 96-690M36-380Q90-390 112-420",
  leaves: [
    { x: 70, y: -190, scale: 1.1, rotation: 64 },
    { x: 60, y: -200, rotation: -50 },
    { x: 70, y: -270, rotation: 48 },
    { x: 50, y: -290, rotation: -36 },
    { x: 34, y: -400, scale: 0.8, rotation: -44 },
    { x: 40, y: -470, scale: 0.9, rotation: 128 },
    { x: 44, y: -540, scale: 0.9, rotation: 44 },
    { x: 44, y: -550, scale: 0.9, rotation: -40 },
    { x: 50, y: -640, scale: 0.7, rotation: -48 },
    { x: 40, y: -700, scale: 0.7, rotation: 24 },
    { x: 32, y: -770, scale: 0.8, rotation: 130 },
    { x: 34, y: -820, scale: 0.8, rotation: -36 },
    { x: 40, y: -830, scale: 0.8, rotation: 58 },
    { x: 58, y: -900, scale: 0.6, rotation: -24 },
    { x: 66, y: -150, rotation: 100 },
    { x: 40, y: -480, scale: 0.8, rotation: -120 }
  ],
  buds: [
    { x: 83, y: -948, scale: 0.9, rotation: 32 },
    { x: 95, y: -688, scale: 0.8, rotation: 14 },
    { x: 108, y: -414, scale: 0.7, rotation: 24 }
  ],
  blossoms: [
    { x: 138, y: -286, scale: 0.24 },
    { x: 22, y: -338, scale: 0.24, rotation: 20 },
    { x: 92, y: -566, scale: 0.2, rotation: 40 },
    { x: 20, y: -604, scale: 0.22 },
    { x: 84, y: -846, scale: 0.18, rotation: 10 },
    { x: 20, y: -738, scale: 0.2 }
  ],
  paleRoses: [
    { x: 88, y: -318, scale: 0.42, rotation: 24 },
    { x: 82, y: -464, scale: 0.38, rotation: 30 }
  ],
  roses: [
    { x: 58, y: -250, scale: 0.66, rotation: 16 },
    { x: 44, y: -524, scale: 0.58, rotation: 20 },
    { x: 52, y: -796, scale: 0.5, rotation: 24 }
  ]
};

/** Relative to the card's bottom-right corner. */
const SHRUBS = [
  { x: -20, y: -100, scale: 2, rotation: -8 },
  { x: -100, y: -100, scale: 1.3, rotation: -20 },
  { x: -220, y: -100, rotation: -20 },
  { x: -760, y: -100, rotation: 10 }
];
const LUPINE_STEMS_PATH = "M-40-100V-320M-96-100V-220";
const LUPINE_LEAVES = [
  { x: -40, y: -220, scale: 0.95, rotation: 34 },
  { x: -40, y: -250, scale: 0.8, rotation: -32 },
  { x: -40, y: -130, scale: 1.1, rotation: 20 },
  { x: -96, y: -130, rotation: -50 },
  { x: -60, y: -120, scale: 1.1, rotation: -8 }
];

/** A climbing rose on the left, and paper lanterns above lupines on the right. */
export function SupperGarden({ colors, layout }: BackdropProps): ReactNode {
  const { amber, foliage, petal } = colors;
  const { width, height } = layout;
  const scale = Math.min(height / REFERENCE_HEIGHT, 1.04);
  const lanterns = [
    { x: 950, y: 0.465 * height, scale: 0.62 * scale, ramp: amber },
    { x: 908, y: 0.38 * height, scale: 0.7 * scale, ramp: colors.red },
    { x: 931, y: 0.26 * height, scale, ramp: amber }
  ];
  return (
    <>
      <G transform={formatTransform({ x: width, y: height, scale })}>
        <Sprigs
          placements={SHRUBS}
          ramp={{ ...foliage, base: foliage.faint, dark: foliage.faint }}
        />
        <RoundStroke d={LUPINE_STEMS_PATH} stroke={foliage.dark} strokeWidth={5} />
        <Leaves placements={LUPINE_LEAVES} ramp={createDarkRamp(foliage)} />
        <Lupine
          placement={{ x: -40, y: -316, scale: 1.05, isMirrored: true }}
          ramp={createDarkRamp(petal)}
          colors={colors}
        />
        <Lupine
          placement={{ x: -96, y: -216, scale: 0.95 }}
          ramp={createLightRamp(petal)}
          colors={colors}
        />
      </G>
      <ClimbingRose placement={{ x: 0, y: height, scale }} shape={ROSE} colors={colors} />
      <LightGlows centers={lanterns} radius={76 * scale} color={amber.base} />
      <Path
        d={lanterns.map(({ x, y }) => `M${x} 0V${y}`).join("")}
        stroke={amber.deep}
        strokeWidth={2}
      />
      {lanterns.map((lantern) => (
        <PaperLantern key={lantern.x} placement={lantern} ramp={lantern.ramp} colors={colors} />
      ))}
    </>
  );
}
