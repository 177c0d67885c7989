import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath, SPARKLE_PATH } from "../../paths/shapes";

const ROPES_PATH = "M-20 44L-15 70M20 44L15 70M0 44V70";
const ENVELOPE_PATH =
  "M0-96C44-96 70-66 70-34C70 0 36 22 22 44H-22C-36 22-70 0-70-34C-70-66-44-96 0-96Z";
const SIDE_PANELS_PATH =
  "M0-96C30-94 46-66 46-34C46 0 22 22 14 44H-14C-22 22-46 0-46-34C-46-66-30-94 0-96Z";
const CENTER_PANEL_PATH = "M0-96C24-80 20-4 5 44H-5C-20-4-24-80 0-96Z";
const ENVELOPE_SHADE_PATH = "M24-93C54-84 70-60 70-34C70 0 36 22 22 44H6C30 6 76-40 24-93Z";
const GARLAND_PATH = "M-68-34Q-57-12-45-30Q-30-6-16-27Q0-4 16-27Q30-6 45-30Q57-12 68-34";
const SKIRT_PATH = "M-21 44H21";
const BASKET_PATH = "M-19 70H19L16 91Q15 96 10 96H-10Q-15 96-16 91Z";
const BASKET_WEAVE_PATH = "M-16 80H16M-15 88H15M-6 72V94M6 72V94";
const BASKET_RIM_PATH = "M-19 70H19";

const ROSETTE_PLACEMENTS = [
  { x: -45, y: -30 },
  { x: -16, y: -27 },
  { x: 16, y: -27 },
  { x: 45, y: -30 }
];
const GLINT_PLACEMENTS = [
  { x: -68, y: 44, scale: 1.6 },
  { x: 70, y: 56, scale: 1.2 }
];

export function HotAirBalloonSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <RoundStroke d={ROPES_PATH} stroke={colors.gold.deep} strokeWidth={3} />
      <Path d={ENVELOPE_PATH} fill={colors.petal.base} />
      <Path d={SIDE_PANELS_PATH} fill={colors.gold.light} />
      <Path d={CENTER_PANEL_PATH} fill={colors.petal.base} />
      <Path d={ENVELOPE_SHADE_PATH} fill={colors.black} fillOpacity={0.13} />
      <RoundStroke d={GARLAND_PATH} stroke={colors.white} strokeWidth={3.5} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 5.5), ROSETTE_PLACEMENTS)}
        fill={colors.foliage.base}
      />
      <RoundStroke d={SKIRT_PATH} stroke={colors.foliage.base} strokeWidth={9} />
      <Path d={BASKET_PATH} fill={colors.gold.base} />
      <RoundStroke d={BASKET_WEAVE_PATH} stroke={colors.gold.deep} strokeWidth={2} />
      <RoundStroke d={BASKET_RIM_PATH} stroke={colors.gold.dark} strokeWidth={7} />
      <Path d={repeatPath(SPARKLE_PATH, GLINT_PLACEMENTS)} fill={colors.gold.base} />
    </>
  );
}
