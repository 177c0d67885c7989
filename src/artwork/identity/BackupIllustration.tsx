import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import { getIdentityColors } from "./identityColors";
import { IllustrationSvg } from "./parts/IllustrationSvg";
import { Wren } from "./parts/Wren";
import { Leaves } from "../motifs/botanical/Leaves";
import { Peony } from "../motifs/botanical/Peony";
import { RoundStroke } from "../motifs/RoundStroke";
import { repeatPath } from "../paths/repeatPath";
import { HEART_PATH, SPARKLE_PATH } from "../paths/shapes";

const BOX_INTERIOR_PATH = "M-132 34L-112 8H112L132 34Z";
const ENVELOPE_FLAP_PATH = "M-50-66H50Q56-66 54-61L4-22Q0-19-4-22L-54-61Q-56-66-50-66Z";
const BOX_PATH = "M-128 34H128V152Q128 162 118 162H-118Q-128 162-128 152Z";
const BOX_STRIPES_PATH =
  "M-108 50h12V162h-12ZM-74 50h12V162h-12ZM-40 50h12V162h-12ZM-6 50h12V162h-12ZM28 50h12V162h-12ZM62 50h12V162h-12ZM96 50h12V162h-12Z";
const BOX_CORNERS_PATH =
  "M-128 132L-98 162H-118Q-128 162-128 152ZM128 132L98 162H118Q128 162 128 152Z";
const LABEL_LINES_PATH = "M-26 100H26M-16 113H16";

const SPARKLE_PLACEMENTS = [
  { x: -164, y: -84, scale: 1.6 },
  { x: 112, y: -140, scale: 1.7 },
  { x: 176, y: 70, scale: 1.1 }
];
const CARD_STAR_PLACEMENTS = [
  { x: 0, y: -56, scale: 2 },
  { x: -34, y: -68, scale: 0.8 },
  { x: 34, y: -70 },
  { x: 36, y: -40, scale: 0.7 }
];
const LEAF_PLACEMENTS = [
  { x: -6, y: -22, scale: 0.44, rotation: -130 },
  { x: 6, y: -22, scale: 0.44, rotation: 130 }
];

/** A keepsake box of cards, with the wren perched on its edge. */
export function BackupIllustration({ size }: { size: number }): ReactNode {
  const { brand, peony } = getIdentityColors();
  return (
    <IllustrationSvg size={size} sparkles={SPARKLE_PLACEMENTS}>
      <Path d={BOX_INTERIOR_PATH} fill={brand.primary.base} />
      <G transform="translate(-4 -40) rotate(3)">
        <Rect x={-58} y={-92} width={116} height={180} rx={6} fill={brand.black} />
        <Path d={repeatPath(SPARKLE_PATH, CARD_STAR_PLACEMENTS)} fill={peony.gold.light} />
      </G>
      <G transform="translate(-66 4) rotate(-11)">
        <Rect x={-52} y={-84} width={104} height={150} rx={6} fill={brand.white} />
        <Leaves placements={LEAF_PLACEMENTS} ramp={peony.foliage} />
        <Peony placement={{ x: 0, y: -38, scale: 0.36 }} ramp={peony.petal} colors={peony} />
      </G>
      <G transform="translate(32 22) rotate(6) scale(0.92)">
        <Rect x={-56} y={-66} width={112} height={120} rx={6} fill={peony.petal.light} />
        <Path d={ENVELOPE_FLAP_PATH} fill={peony.petal.pale} />
        <Path d={HEART_PATH} fill={peony.petal.base} transform="translate(0 -22) scale(1.3)" />
      </G>
      <Path d={BOX_PATH} fill={brand.secondary.base} />
      <Path d={BOX_STRIPES_PATH} fill={brand.secondary.light} />
      <Rect x={-135} y={30} width={270} height={24} rx={5} fill={brand.secondary.dark} />
      <Path d={BOX_CORNERS_PATH} fill={brand.accent.base} />
      <Rect
        x={-46}
        y={82}
        width={92}
        height={48}
        rx={7}
        fill={brand.white}
        stroke={brand.accent.base}
        strokeWidth={6}
      />
      <RoundStroke d={LABEL_LINES_PATH} stroke={brand.primary.light} strokeWidth={4} />
      <Wren placement={{ x: 126, y: -21, scale: 0.6, isMirrored: true }} />
    </IllustrationSvg>
  );
}
