import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { getIdentityColors } from "./identityColors";
import { IllustrationSvg } from "./parts/IllustrationSvg";
import { Wren } from "./parts/Wren";
import { Rose } from "../motifs/botanical/Rose";
import { Sprigs } from "../motifs/botanical/Sprigs";
import { RoundStroke } from "../motifs/RoundStroke";

const CARD_BORDER_PATH = "M-84-122H72V112H-84Z";
const TEXT_LINES_PATH = "M-60-42H44M-48-20H32M-56 2H40";
const FERRULE_PATH = "M92 86L108 104";
const HANDLE_PATH = "M112 108L146 147";
const HANDLE_HIGHLIGHT_PATH = "M118 107L144 137";
const LENS_SHADE_PATH = "M46-38A59.5 59.5 0 0 1 -40 44C12 52 52 18 46-38Z";
const LENS_HIGHLIGHT_PATH = "M-44-4A45 45 0 0 1 -16-42M-2-45H0";
const RIM_HIGHLIGHT_PATH = "M-65 12A66 66 0 0 1 22-62";

const SPARKLE_PLACEMENTS = [
  { x: -152, y: -84, scale: 1.5 },
  { x: 130, y: -128, scale: 1.8 },
  { x: 168, y: -70 }
];
const SPRIG_PLACEMENTS = [
  { x: -14, y: -84, scale: 0.28, rotation: -92 },
  { x: 2, y: -84, scale: 0.28, rotation: 92, isMirrored: true }
];

/** A magnifying glass over two cards, with the wren looking on. */
export function NoResultsIllustration({ size }: { size: number }): ReactNode {
  const { brand, peony } = getIdentityColors();
  return (
    <IllustrationSvg size={size} sparkles={SPARKLE_PLACEMENTS}>
      <Rect
        x={-40}
        y={-96}
        width={170}
        height={236}
        rx={8}
        transform="rotate(9)"
        fill={peony.petal.light}
      />
      <G transform="translate(10 30) rotate(-5)">
        <Rect x={-96} y={-134} width={180} height={258} rx={8} fill={brand.white} />
        <RoundStroke d={CARD_BORDER_PATH} stroke={brand.accent.light} strokeWidth={2} />
        <Sprigs placements={SPRIG_PLACEMENTS} ramp={peony.foliage} />
        <Rose placement={{ x: -6, y: -86, scale: 0.24 }} ramp={peony.petal} />
        <RoundStroke d={TEXT_LINES_PATH} stroke={brand.secondary.light} strokeWidth={7} />
      </G>
      <RoundStroke d={FERRULE_PATH} stroke={brand.accent.dark} strokeWidth={13} />
      <RoundStroke d={HANDLE_PATH} stroke={brand.primary.base} strokeWidth={24} />
      <RoundStroke d={HANDLE_HIGHLIGHT_PATH} stroke={brand.primary.light} strokeWidth={5} />
      <G transform="translate(50 38)">
        <Circle r={66} fill={brand.secondary.pale} stroke={brand.accent.base} strokeWidth={13} />
        <Path d={LENS_SHADE_PATH} fill={brand.secondary.light} />
        <RoundStroke d={LENS_HIGHLIGHT_PATH} stroke={brand.white} strokeWidth={7} />
        <RoundStroke d={RIM_HIGHLIGHT_PATH} stroke={brand.accent.light} strokeWidth={4} />
      </G>
      <Wren placement={{ x: -124, y: 104, scale: 0.68 }} />
    </IllustrationSvg>
  );
}
