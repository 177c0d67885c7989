import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import { getIdentityColors } from "./identityColors";
import { IllustrationSvg } from "./parts/IllustrationSvg";
import { Wren } from "./parts/Wren";
import { Blossoms } from "../motifs/botanical/Blossoms";
import { Sprigs } from "../motifs/botanical/Sprigs";
import { RoundStroke } from "../motifs/RoundStroke";
import { repeatPath } from "../paths/repeatPath";

const BASKET_PATH = "M-98-22H98L74 148C60 168-60 168-74 148Z";
const RIBS_PATH = "M-82-8L-62 152M-54 0L-42 156M-19 2L-15 160M19 2L15 160M54 0L42 156M82-8L62 152";
const WEAVE_PATH = "M-88-10Q-78-4-66-1M-36 4Q-20 6-4 6M38 4Q52 2 66-1";
const ALTERNATE_WEAVE_PATH = "M-65 13Q-52 16-38 18M4 20Q20 20 36 18M65 13Q76 10 86 4";
const BASE_PATH = "M-73 146C-56 165 56 165 73 146";
const INNER_RIBS_PATH = "M-72-36L-68-8M-44-42L-42-2M-15-44V0M15-44V0M44-42L42-2M72-36L68-8";

const SPARKLE_PLACEMENTS = [
  { x: -120, y: -96, scale: 1.9 },
  { x: -70, y: -140, scale: 1.1 },
  { x: 158, y: 10, scale: 1.3 }
];
const SPRIG_PLACEMENTS = [
  { x: -76, y: 160, scale: 0.62, rotation: -30 },
  { x: -84, y: 160, scale: 0.42, rotation: -62 },
  { x: 78, y: 160, scale: 0.5, rotation: 30 }
];
const WEAVE_ROW_PLACEMENTS = [
  { x: 0, y: 12 },
  { x: 0, y: 40, scale: 0.955 },
  { x: 0, y: 68, scale: 0.912 },
  { x: 0, y: 96, scale: 0.87 },
  { x: 0, y: 124, scale: 0.828 }
];
const BLOSSOM_PLACEMENTS = [
  { x: -104, y: 144, scale: 0.19 },
  { x: 102, y: 148, scale: 0.15, rotation: 20 }
];

/** An empty wicker wastebasket, with the wren perched on its rim. */
export function EmptyTrashIllustration({ size }: { size: number }): ReactNode {
  const { brand, peony } = getIdentityColors();
  return (
    <IllustrationSvg size={size} sparkles={SPARKLE_PLACEMENTS}>
      <Sprigs placements={SPRIG_PLACEMENTS} ramp={peony.foliage} />
      <Path d={BASKET_PATH} fill={brand.accent.base} />
      <RoundStroke d={RIBS_PATH} stroke={brand.accent.dark} strokeWidth={5} />
      <RoundStroke
        d={repeatPath(WEAVE_PATH, WEAVE_ROW_PLACEMENTS)}
        stroke={brand.accent.light}
        strokeWidth={11}
      />
      <RoundStroke
        d={repeatPath(ALTERNATE_WEAVE_PATH, WEAVE_ROW_PLACEMENTS)}
        stroke={brand.accent.pale}
        strokeWidth={11}
      />
      <RoundStroke d={BASE_PATH} stroke={brand.secondary.base} strokeWidth={11} />
      <Ellipse cy={-22} rx={98} ry={24} fill={brand.accent.deep} />
      <RoundStroke d={INNER_RIBS_PATH} stroke={brand.accent.base} strokeWidth={3} />
      <G fill="none" strokeWidth={14}>
        <Ellipse cy={-22} rx={98} ry={24} stroke={brand.secondary.base} />
        <Ellipse cy={-22} rx={98} ry={24} stroke={brand.secondary.pale} strokeDasharray="3 12" />
      </G>
      <Blossoms placements={BLOSSOM_PLACEMENTS} ramp={peony.petal} colors={peony} />
      <Wren placement={{ x: 52, y: -103, scale: 0.7, rotation: 4, isMirrored: true }} />
    </IllustrationSvg>
  );
}
