import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { getIdentityColors } from "./identityColors";
import { IllustrationSvg } from "./parts/IllustrationSvg";
import { Wren } from "./parts/Wren";
import { RoundStroke } from "../motifs/RoundStroke";
import { HEART_PATH } from "../paths/shapes";

const CARD_BORDER_PATH = "M-84-122H72V104H-84Z";
const TEXT_LINES_PATH = "M-56-52H44M-44-30H32M-52-8H40";
const FERRULE_PATH = "M82 70L102 94";
const HANDLE_PATH = "M104 96L146 147";
const HANDLE_HIGHLIGHT_PATH = "M110 95L144 136";
const LENS_SHADE_PATH = "M84-20A59.5 59.5 0 0 1-2 62C50 70 90 36 84-20Z";
const LENS_HIGHLIGHT_PATH = "M-6 14A45 45 0 0 1 22-24M36-27H38";
const RIM_HIGHLIGHT_PATH = "M-27 30A66 66 0 0 1 60-44";

const SPARKLE_PLACEMENTS = [
  { x: -162, y: -84, scale: 1.5 },
  { x: 140, y: -128, scale: 1.8 },
  { x: 172, y: -70 }
];

/** A magnifying glass over a blank card, with the wren looking on. */
export function NoResultsIllustration({ size }: { size: number }): ReactNode {
  const { brand, peony } = getIdentityColors();
  return (
    <IllustrationSvg size={size} sparkles={SPARKLE_PLACEMENTS}>
      <Rect
        x={-60}
        y={-122}
        width={170}
        height={236}
        rx={8}
        transform="rotate(11)"
        fill={peony.petal.light}
      />
      <G transform="rotate(-7)">
        <Rect x={-96} y={-134} width={180} height={250} rx={8} fill={brand.white} />
        <RoundStroke d={CARD_BORDER_PATH} stroke={brand.accent.light} strokeWidth={2} />
        <Path d={HEART_PATH} fill={peony.petal.base} transform="translate(-6 -90) scale(1.7)" />
        <RoundStroke d={TEXT_LINES_PATH} stroke={brand.secondary.light} strokeWidth={7} />
      </G>
      <RoundStroke d={FERRULE_PATH} stroke={brand.accent.dark} strokeWidth={13} />
      <RoundStroke d={HANDLE_PATH} stroke={brand.primary.base} strokeWidth={24} />
      <RoundStroke d={HANDLE_HIGHLIGHT_PATH} stroke={brand.primary.light} strokeWidth={5} />
      <Circle
        cx={38}
        cy={18}
        r={66}
        fill={brand.secondary.pale}
        stroke={brand.accent.base}
        strokeWidth={13}
      />
      <Path d={LENS_SHADE_PATH} fill={brand.secondary.light} />
      <RoundStroke d={LENS_HIGHLIGHT_PATH} stroke={brand.white} strokeWidth={7} />
      <RoundStroke d={RIM_HIGHLIGHT_PATH} stroke={brand.accent.light} strokeWidth={4} />
      <Wren placement={{ x: -112, y: 104, scale: 0.66 }} />
    </IllustrationSvg>
  );
}
