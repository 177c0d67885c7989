import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { getIdentityColors } from "./identityColors";
import { createLightRamp } from "../derivedRamps";
import { IllustrationSvg } from "./parts/IllustrationSvg";
import { Wren } from "./parts/Wren";
import { Blossoms } from "../motifs/botanical/Blossoms";
import { Daisy } from "../motifs/botanical/Daisy";
import { Leaves } from "../motifs/botanical/Leaves";
import { Peony } from "../motifs/botanical/Peony";
import { Sprigs } from "../motifs/botanical/Sprigs";
import { Tulip } from "../motifs/botanical/Tulip";
import { StitchedHeart } from "../motifs/ornaments/StitchedHeart";
import { RoundStroke } from "../motifs/RoundStroke";

const OPEN_FLAP_PATH = "M-134 18L-16-76Q-10-80-4-76L114 18V150H-134Z";
const LINER_PATH = "M-120 22L-10-64L100 22V140H-120Z";
const STEMS_PATH = "M-10 110Q-6 30-14-60M-14 110Q-44 30-84-24M-6 110Q20 0 49-99";
const SIDE_FLAPS_PATH = "M-134 18L-10 100L114 18V152Q114 162 104 162H-124Q-134 162-134 152Z";
const BOTTOM_FLAP_PATH =
  "M-131 159L-20 84Q-10 78 0 84L111 159Q108 162 104 162H-124Q-128 162-131 159Z";

const SPARKLE_PLACEMENTS = [
  { x: -160, y: -116, scale: 1.5 },
  { x: 128, y: -140, scale: 1.8 },
  { x: 168, y: 76, scale: 1.2 }
];
const SPRIG_PLACEMENTS = [
  { x: -44, y: 70, scale: 0.92, rotation: -46 },
  { x: -24, y: 20, rotation: -24 },
  { x: -8, y: 10, scale: 0.92 }
];
const LEAF_PLACEMENTS = [
  { x: -20, y: 96, scale: 0.9, rotation: -52 },
  { x: -4, y: 98, scale: 0.92, rotation: 42 },
  { x: -12, y: 70, scale: 0.9, rotation: -6 },
  { x: 20, y: 30, scale: 0.6, rotation: 48 }
];
const BLOSSOM_PLACEMENTS = [
  { x: -36, y: 34, scale: 0.22 },
  { x: 26, y: 22, scale: 0.19, rotation: 30 }
];

/** An open envelope of flowers, with the wren perched on its corner. */
export function EmptyLibraryIllustration({ size }: { size: number }): ReactNode {
  const { brand, peony } = getIdentityColors();
  return (
    <IllustrationSvg size={size} sparkles={SPARKLE_PLACEMENTS}>
      <Path d={OPEN_FLAP_PATH} fill={brand.secondary.dark} />
      <Path d={LINER_PATH} fill={brand.secondary.pale} />
      <Sprigs placements={SPRIG_PLACEMENTS} ramp={createLightRamp(peony.foliage)} />
      <RoundStroke d={STEMS_PATH} stroke={peony.foliage.dark} strokeWidth={5} />
      <Leaves placements={LEAF_PLACEMENTS} ramp={peony.foliage} />
      <Tulip
        placement={{ x: 48, y: -96, scale: 0.42, rotation: 20 }}
        ramp={createLightRamp(peony.petal)}
      />
      <Daisy placement={{ x: -88, y: -34, scale: 0.47 }} ramp={peony.gold} colors={peony} />
      <Peony
        placement={{ x: -16, y: -72, scale: 0.62, rotation: -6 }}
        ramp={peony.petal}
        colors={peony}
      />
      <Blossoms
        placements={BLOSSOM_PLACEMENTS}
        ramp={createLightRamp(peony.petal)}
        colors={peony}
      />
      <Path d={SIDE_FLAPS_PATH} fill={brand.secondary.base} />
      <Path d={BOTTOM_FLAP_PATH} fill={brand.secondary.light} />
      <StitchedHeart placement={{ x: -10, y: 122, scale: 0.22 }} ramp={peony.petal} />
      <Wren placement={{ x: 124, y: -35, scale: 0.6, rotation: 16, isMirrored: true }} />
    </IllustrationSvg>
  );
}
