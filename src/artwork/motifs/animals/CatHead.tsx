import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { AnimalFace, type AnimalHeadProps } from "./AnimalFace";
import { getFurColors } from "./furColors";
import { formatTransform } from "../../paths/placement";
import { buildSymmetricPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

const HEAD_PATH =
  "M0-80C60-80 102-50 112 6C120 58 70 90 0 90C-70 90-120 58-112 6C-102-50-60-80 0-80Z";
const SHADE_PATH = "M76-58C95-43 107-21 112 6C120 58 70 90 0 90C84 76 122 30 76-58Z";
const EAR_PATH = "M32-72C50-98 74-118 98-124C110-96 112-56 104-18Z";
const INNER_EAR_PATH = "M54-68Q70-94 90-103Q98-76 94-40Z";
const BLAZE_PATH =
  "M0-22C10-4 14 16 38 26C62 36 68 60 56 82Q32 90 0 90Q-32 90-56 82C-68 60-62 36-38 26C-14 16-10-4 0-22Z";
const CENTER_STRIPE_PATH = "M-8-80H8Q7-54 0-40Q-7-54-8-80Z";
const SIDE_STRIPES_PATH =
  "M18-79L33-76Q30-56 21-46Q17-60 18-79ZM103-22L108-9Q92-6 78-11Q88-20 103-22ZM111 1L113 14Q98 14 87 8Q98 1 111 1Z";
const WHISKERS_PATH = "M90 40Q110 33 128 34M88 51Q108 50 124 57";

/** A tabby cat's head centered on the origin: 256 wide with whiskers, from y = -124 to 90. */
export function CatHead({ placement, colors }: AnimalHeadProps): ReactNode {
  const fur = getFurColors("cat", colors);
  return (
    <G transform={formatTransform(placement)}>
      <Path d={buildSymmetricPath(EAR_PATH)} fill={fur.base} />
      <Path d={buildSymmetricPath(INNER_EAR_PATH)} fill={fur.blush} />
      <Path d={HEAD_PATH} fill={fur.base} />
      <Path d={SHADE_PATH} fill={fur.shade} fillOpacity={0.45} />
      <Path d={CENTER_STRIPE_PATH + buildSymmetricPath(SIDE_STRIPES_PATH)} fill={fur.shade} />
      <Path d={BLAZE_PATH} fill={colors.white} />
      <AnimalFace
        eye={{ x: 48, y: 2 }}
        nose={{ x: 0, y: 30, scale: 0.85 }}
        hasClosedEyes
        fur={fur}
        colors={colors}
      />
      <RoundStroke d={buildSymmetricPath(WHISKERS_PATH)} stroke={colors.line} strokeWidth={2.2} />
    </G>
  );
}
