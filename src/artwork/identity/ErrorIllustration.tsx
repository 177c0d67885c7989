import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { getIdentityColors } from "./identityColors";
import { IllustrationSvg } from "./parts/IllustrationSvg";
import { Wren } from "./parts/Wren";
import { Leaves } from "../motifs/botanical/Leaves";
import { Poppy } from "../motifs/botanical/Poppy";
import { RoundStroke } from "../motifs/RoundStroke";
import { repeatPath } from "../paths/repeatPath";

const CARD_PATH =
  "M-98-132H0L12-106L36-102L44-74L68-68L78-42L106-28V124Q106 132 98 132H-98Q-106 132-106 124V-124Q-106-132-98-132Z";
const CARD_BORDER_PATH = "M4-120H-94V120H94V-32";
const TORN_CORNER_PATH = "M0-132L12-106L36-102L44-74L68-68L78-42L106-28V-124Q106-132 98-132Z";
const CORNER_BORDER_PATH = "M8-120H94V-36";
const STEM_PATH = "M-24-20Q-8 40-12 104";
const TAPE_PATH = "M-44-14H44L40-7L44 0L40 7L44 14H-44L-40 7L-44 0L-40-7Z";
const TAPE_STRIPES_PATH = "M-30 9L-22-9M-17 9L-9-9M-4 9L4-9M9 9L17-9M22 9L30-9";

const SPARKLE_PLACEMENTS = [
  { x: -176, y: -50, scale: 1.3 },
  { x: 128, y: -112, scale: 1.8 },
  { x: 164, y: -52 }
];
const TAPE_PLACEMENTS = [
  { x: 30, y: -100, scale: 0.72, rotation: -36 },
  { x: 76, y: -58, scale: 0.72, rotation: -52 }
];
const LEAF_PLACEMENTS = [
  { x: -12, y: 96, scale: 0.66, rotation: -52 },
  { x: -12, y: 84, scale: 0.66, rotation: 52 }
];

/** A torn card mended with tape, with the wren beside it. */
export function ErrorIllustration({ size }: { size: number }): ReactNode {
  const { brand, peony } = getIdentityColors();
  return (
    <IllustrationSvg size={size} sparkles={SPARKLE_PLACEMENTS}>
      <G transform="translate(-38 24) rotate(-4)">
        <Path d={CARD_PATH} fill={brand.white} />
        <RoundStroke d={CARD_BORDER_PATH} stroke={brand.accent.light} strokeWidth={2} />
        <G transform="translate(7 -8)">
          <Path d={TORN_CORNER_PATH} fill={brand.white} />
          <RoundStroke d={CORNER_BORDER_PATH} stroke={brand.accent.light} strokeWidth={2} />
        </G>
        <RoundStroke d={STEM_PATH} stroke={peony.foliage.dark} strokeWidth={5} />
        <Leaves placements={LEAF_PLACEMENTS} ramp={peony.foliage} />
        <Poppy
          placement={{ x: -24, y: -24, scale: 0.56, rotation: -12 }}
          ramp={peony.petal}
          colors={peony}
        />
        <Path d={repeatPath(TAPE_PATH, TAPE_PLACEMENTS)} fill={brand.secondary.base} />
        <RoundStroke
          d={repeatPath(TAPE_STRIPES_PATH, TAPE_PLACEMENTS)}
          stroke={brand.secondary.pale}
          strokeWidth={2.5}
        />
      </G>
      <Wren placement={{ x: 130, y: 104, scale: 0.68, isMirrored: true }} />
    </IllustrationSvg>
  );
}
