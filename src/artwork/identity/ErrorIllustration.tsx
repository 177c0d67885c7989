import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { getIdentityColors } from "./identityColors";
import { IllustrationSvg } from "./parts/IllustrationSvg";
import { Wren } from "./parts/Wren";
import { RoundStroke } from "../motifs/RoundStroke";
import { repeatPath } from "../paths/placement";

const LEFT_HALF_PATH =
  "M-98-132H-8L-20-100L0-70L-14-40L6-14L-10 14L4 44L-8 78L6 104L0 132H-98Q-106 132-106 124V-124Q-106-132-98-132Z";
const LEFT_BORDER_PATH = "M-18-120H-94V120H-4";
const LEFT_HEART_PATH = "M-9-34C-26-68-70-54-70-18C-70 14-26 36-2 60L4 44L-10 14L6-14Z";
const HEART_HIGHLIGHT_PATH = "M-57-16Q-58-36-40-40";
const RIGHT_HALF_PATH =
  "M98-132H-8L-20-100L0-70L-14-40L6-14L-10 14L4 44L-8 78L6 104L0 132H98Q106 132 106 124V-124Q106-132 98-132Z";
const RIGHT_BORDER_PATH = "M-6-120H94V120H8";
const RIGHT_HEART_PATH = "M-5-28C12-70 64-56 64-18C64 14 22 36-2 60L4 44L-10 14L6-14Z";
const TAPE_PATH = "M-44-14H44L40-7L44 0L40 7L44 14H-44L-40 7L-44 0L-40-7Z";
const TAPE_STRIPES_PATH = "M-30 9L-22-9M-17 9L-9-9M-4 9L4-9M9 9L17-9M22 9L30-9";

const SPARKLE_PLACEMENTS = [
  { x: -168, y: -70, scale: 1.3 },
  { x: 128, y: -112, scale: 1.8 },
  { x: 164, y: -52 }
];
const TAPE_PLACEMENTS = [
  { x: -2, y: -92, rotation: -12 },
  { x: 0, y: 88, rotation: 14 }
];

/** A torn card mended with tape, with the wren beside it. */
export function ErrorIllustration({ size }: { size: number }): ReactNode {
  const { brand, peony } = getIdentityColors();
  return (
    <IllustrationSvg size={size} sparkles={SPARKLE_PLACEMENTS}>
      <G transform="translate(-34 22) rotate(-4)">
        <Path d={LEFT_HALF_PATH} fill={brand.white} />
        <RoundStroke d={LEFT_BORDER_PATH} stroke={brand.accent.light} strokeWidth={2} />
        <Path d={LEFT_HEART_PATH} fill={peony.petal.base} />
        <RoundStroke d={HEART_HIGHLIGHT_PATH} stroke={peony.petal.light} strokeWidth={6} />
        <G transform="rotate(3 0 190)">
          <Path d={RIGHT_HALF_PATH} fill={brand.white} />
          <RoundStroke d={RIGHT_BORDER_PATH} stroke={brand.accent.light} strokeWidth={2} />
          <Path d={RIGHT_HEART_PATH} fill={peony.petal.dark} />
        </G>
        <Path d={repeatPath(TAPE_PATH, TAPE_PLACEMENTS)} fill={brand.secondary.base} />
        <RoundStroke
          d={repeatPath(TAPE_STRIPES_PATH, TAPE_PLACEMENTS)}
          stroke={brand.secondary.pale}
          strokeWidth={3}
        />
      </G>
      <Wren placement={{ x: 124, y: 104, scale: 0.66, isMirrored: true }} />
    </IllustrationSvg>
  );
}
