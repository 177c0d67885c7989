import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { AnimalFace, type AnimalHeadProps } from "./AnimalFace";
import { getFurColors } from "./furColors";
import { formatTransform } from "../../paths/placement";
import { buildSymmetricPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

const HEAD_PATH =
  "M0-98C60-98 100-66 112-16Q116 0 126 10L119 13Q120 24 126 32L117 34C108 78 62 100 0 100C-62 100-108 78-117 34L-126 32Q-120 24-119 13L-126 10Q-116 0-112-16C-100-66-60-98 0-98Z";
const SHADE_PATH =
  "M70-79C92-64 106-42 112-16Q116 0 126 10L119 13Q120 24 126 32L117 34C108 78 62 100 0 100C-28 100-52 96-72 86C40 108 146 48 70-79Z";
const EAR_PATH = "M48-84C50-124 98-134 118-104C132-82 120-54 96-46Z";
const INNER_EAR_PATH = "M66-80C68-106 94-112 104-96C112-84 106-68 90-62Z";
const MUZZLE_PATH = "M0-4C28-4 48 22 48 46C48 70 26 82 0 82C-26 82-48 70-48 46C-48 22-28-4 0-4Z";
const FUR_MARKS_PATH = "M38-36Q48-43 59-37M8-66l1 9M24-68l2 8";

/** A bear's head centered on the origin: 252 wide, from y = -122 to 100. */
export function BearHead({ placement, colors }: AnimalHeadProps): ReactNode {
  const fur = getFurColors("bear", colors);
  return (
    <G transform={formatTransform(placement)}>
      <Path d={buildSymmetricPath(EAR_PATH)} fill={fur.base} />
      <Path d={buildSymmetricPath(INNER_EAR_PATH)} fill={fur.light} />
      <Path d={HEAD_PATH} fill={fur.base} />
      <Path d={SHADE_PATH} fill={fur.shade} fillOpacity={0.6} />
      <Path d={MUZZLE_PATH} fill={fur.light} />
      <RoundStroke d={buildSymmetricPath(FUR_MARKS_PATH)} stroke={fur.shade} strokeWidth={3.6} />
      <AnimalFace
        eye={{ x: 49, y: -12 }}
        nose={{ x: 0, y: 20, scale: 1.3 }}
        fur={fur}
        colors={colors}
      />
    </G>
  );
}
