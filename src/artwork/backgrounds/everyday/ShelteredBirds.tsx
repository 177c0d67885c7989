import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { BackdropProps } from "../../../types/artwork";
import type { ResolvedLayout } from "../../../types/scene";
import { createCrustRamp, createPastelRamp } from "../../derivedRamps";
import { Songbird } from "../../motifs/animals/Songbird";
import { BlossomTwig } from "../../motifs/botanical/BlossomTwig";
import { RoundStroke } from "../../motifs/RoundStroke";
import { Umbrella } from "../../motifs/sky/Umbrella";
import { getTextEdges } from "../../paths/layoutBounds";
import { formatTransform, type Placement } from "../../paths/placement";

/** From the branch to the umbrella's tip, at scale 1. */
const DRAWING_HEIGHT = 426;
const TEXT_CLEARANCE = 48;
/** The height of the branch above the card's bottom edge ÷ the card's height. */
const BRANCH_HEIGHT_RATIO = 0.084;
const X_BESIDE_PHOTO = 712;
const SCALE_BESIDE_PHOTO = 0.94;

const BRANCH_PATH =
  "M-10 22C120-6 260 2 400 1C560 0 700 4 820 0C900-4 960-18 1010-40V-28C960-4 900 14 820 19C700 26 560 24 400 28C260 30 130 28-10 62Z";
const BARK_PATH = "M30 32Q110 14 190 15M280 17H360M430 19H500M560 12H640M760 13Q830 12 880 4";

const TWIGS = [
  { x: 36, y: 24, scale: 1.3, rotation: 2 },
  { x: 130, y: 14, scale: 0.86, rotation: 26 },
  { x: 966, y: -14, scale: 1.14, rotation: -4, isMirrored: true },
  { x: 880, y: 6, scale: 0.74, rotation: -20, isMirrored: true },
  { x: 170, y: 20, scale: 0.8, rotation: 112 },
  { x: 850, y: 12, scale: 0.76, rotation: -116, isMirrored: true }
];
const TWIGS_WITH_PHOTO = [
  { x: 24, y: 30, rotation: 2 },
  { x: 60, y: 30, scale: 0.9, rotation: 88 },
  { x: 270, y: 16, scale: 0.86, rotation: 96 },
  { x: 980, y: -16, scale: 0.8, rotation: -128, isMirrored: true }
];

/** Centers the birds in the area below the text, or positions them beside the photo. */
export function getBirdsPlacement(layout: ResolvedLayout): Placement & { scale: number } {
  const y = (1 - BRANCH_HEIGHT_RATIO) * layout.height;
  const availableHeight = y - getTextEdges(layout).bottom - TEXT_CLEARANCE;
  return layout.photoSlot
    ? { x: X_BESIDE_PHOTO, y, scale: SCALE_BESIDE_PHOTO }
    : { x: layout.width / 2, y, scale: availableHeight / DRAWING_HEIGHT };
}

/** Two birds under one umbrella, on a flowering branch that crosses the card. */
export function ShelteredBirds({ colors, layout }: BackdropProps): ReactNode {
  const placement = getBirdsPlacement(layout);
  const wood = createCrustRamp(colors);
  return (
    <>
      <G transform={formatTransform(placement)}>
        <Umbrella
          placement={{ x: 12, y: -232, scale: 2.72, rotation: 5 }}
          shaftExtension={12}
          ramp={colors.red}
          colors={colors}
        />
      </G>
      <G transform={formatTransform({ x: 0, y: placement.y })}>
        <Path d={BRANCH_PATH} fill={wood.deep} />
        <RoundStroke d={BARK_PATH} stroke={wood.dark} strokeWidth={3} />
        {(layout.photoSlot ? TWIGS_WITH_PHOTO : TWIGS).map((twig) => (
          <BlossomTwig key={twig.x} placement={twig} colors={colors} />
        ))}
      </G>
      <G transform={formatTransform(placement)}>
        <Songbird
          placement={{ x: -100, y: 0, scale: 1.06, rotation: 2 }}
          ramp={createPastelRamp(colors.petal)}
          colors={colors}
        />
        <Songbird
          placement={{ x: 102, y: 0, scale: 0.88, rotation: -5, isMirrored: true }}
          ramp={colors.yellow}
          scarfRamp={colors.red}
          colors={colors}
        />
      </G>
    </>
  );
}
