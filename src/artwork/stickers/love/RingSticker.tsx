import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath, SPARKLE_PATH } from "../../paths/shapes";

const BAND_HIGHLIGHT_PATH = "M-54 40A54 54 0 0 1 -36-4M48 60A54 54 0 0 1 34 78";
const GEM_PATH = "M-28-94H28L48-66L0-18L-48-66Z";
const GEM_LIT_FACETS_PATH = "M-28-94L-20-66H-48ZM0-94L20-66H-20ZM-20-66H20L0-18Z";
const GEM_SHADED_FACETS_PATH = "M28-94L48-66L0-18L20-66Z";
const GEM_EDGES_PATH = "M-45-66H45M-20-66L0-92L20-66";
const SETTING_PATH = "M-32-44L-14-30L0-38L14-30L32-44L20-10H-20Z";

const SETTING_BEAD_PLACEMENTS = [
  { x: -11, y: -19 },
  { x: 0, y: -21 },
  { x: 11, y: -19 }
];
const GLINT_PLACEMENTS = [
  { x: -72, y: -58, scale: 1.8 },
  { x: 72, y: -76, scale: 1.4 },
  { x: 70, y: -30 }
];

export function RingSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Circle cy={36} r={52} fill="none" stroke={colors.amber.base} strokeWidth={16} />
      <Circle cy={36} r={46} fill="none" stroke={colors.amber.dark} strokeWidth={5} />
      <RoundStroke d={BAND_HIGHLIGHT_PATH} stroke={colors.amber.pale} strokeWidth={4} />
      <Path d={GEM_PATH} fill={colors.foliage.light} />
      <Path d={GEM_LIT_FACETS_PATH} fill={colors.foliage.pale} />
      <Path d={GEM_SHADED_FACETS_PATH} fill={colors.foliage.base} />
      <RoundStroke d={GEM_EDGES_PATH} stroke={colors.white} strokeWidth={2} />
      <Path d={SETTING_PATH} fill={colors.amber.base} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 3), SETTING_BEAD_PLACEMENTS)}
        fill={colors.amber.pale}
      />
      <Path d={repeatPath(SPARKLE_PATH, GLINT_PLACEMENTS)} fill={colors.amber.base} />
    </>
  );
}
