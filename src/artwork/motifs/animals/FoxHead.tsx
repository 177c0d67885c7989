import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { AnimalFace, type AnimalHeadProps } from "./AnimalFace";
import { getFurColors } from "./furColors";
import { formatTransform } from "../../paths/placement";
import { buildSymmetricPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

const HEAD_PATH =
  "M0-82C52-82 86-56 100-14C106 4 118 16 134 22L120 29L127 41C98 68 50 92 0 96C-50 92-98 68-127 41L-120 29L-134 22C-118 16-106 4-100-14C-86-56-52-82 0-82Z";
const SHADE_PATH = "M56-70C78-58 92-38 100-14C106 4 118 16 134 22L88 14C86-20 76-48 56-70Z";
const CHEEKS_PATH =
  "M0 50C18 48 14 4 44-12C74-26 96 10 134 22L120 29L127 41C98 68 50 93 0 97C-50 93-98 68-127 41L-120 29L-134 22C-96 10-74-26-44-12C-14 4-18 48 0 50Z";
const EAR_PATH = "M28-74C42-114 72-144 102-154C118-120 116-66 96-22Z";
const EAR_TIP_PATH = "M68-134Q84-148 102-154Q110-136 112-112L102-122L96-114L88-128L78-124Z";
const INNER_EAR_PATH = "M52-68C60-90 74-106 90-112C100-92 98-66 90-42Z";
const FUR_MARKS_PATH = "M0-52v12M13-54l-1 9M40-34Q50-41 61-36";

/** A fox's head centered on the origin: 268 wide, from y = -154 to 97. */
export function FoxHead({ placement, colors }: AnimalHeadProps): ReactNode {
  const fur = getFurColors("fox", colors);
  return (
    <G transform={formatTransform(placement)}>
      <Path d={buildSymmetricPath(EAR_PATH)} fill={fur.base} />
      <Path
        d={buildSymmetricPath(EAR_TIP_PATH)}
        fill={colors.black}
        fillOpacity={colors.isDark ? 0.4 : 0.8}
      />
      <Path d={buildSymmetricPath(INNER_EAR_PATH)} fill={fur.light} />
      <Path d={HEAD_PATH} fill={fur.base} />
      <Path d={SHADE_PATH} fill={fur.shade} />
      <Path d={CHEEKS_PATH} fill={colors.white} />
      <RoundStroke d={buildSymmetricPath(FUR_MARKS_PATH)} stroke={fur.shade} strokeWidth={3.6} />
      <AnimalFace
        eye={{ x: 52, y: 14 }}
        nose={{ x: 0, y: 47 }}
        hasClosedEyes
        fur={fur}
        colors={colors}
      />
    </G>
  );
}
