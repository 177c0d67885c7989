import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { AnimalFace, type AnimalHeadProps } from "./AnimalFace";
import { getFurColors } from "./furColors";
import { formatTransform } from "../../paths/placement";
import { buildSymmetricPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

const HEAD_PATH =
  "M-60-62C-96-112-110-196-80-232C-38-212-18-142-22-84Q0-90 22-84C22-132 38-186 70-200C104-196 96-112 62-60C76-46 86-28 92-6C112 54 70 92 0 92C-70 92-112 54-92-6C-86-28-76-48-60-62Z";
const SHADE_PATH =
  "M70-200C104-196 96-112 62-60C76-46 86-28 92-6C112 54 70 92 0 92C-28 92-50 87-68 76C30 98 116 56 54-60C82-108 88-160 70-200Z";
const INNER_EARS_PATH =
  "M-46-80C-74-116-88-172-75-202C-50-182-36-128-38-82ZM37-82C38-120 48-158 66-174C80-160 70-112 47-78Z";
const FOLDED_TIP_PATH = "M58-192C92-222 148-182 156-126C118-122 84-152 58-192Z";
const WHISKERS_PATH = "M84 40Q104 34 122 36M82 52Q102 52 117 59M34-25Q43-29 50-22M6-58l1 8";

/** A rabbit's head centered on the origin: x in [-122, 156] and y in [-232, 92]. */
export function RabbitHead({ placement, colors }: AnimalHeadProps): ReactNode {
  const fur = getFurColors("rabbit", colors);
  // The edge separates white fur from a light background.
  const edgeProps = { stroke: fur.shade, strokeWidth: 3 };
  return (
    <G transform={formatTransform(placement)} strokeLinejoin="round">
      <Path d={HEAD_PATH} fill={fur.base} {...edgeProps} />
      <Path d={SHADE_PATH} fill={fur.shade} fillOpacity={0.6} />
      <Path d={INNER_EARS_PATH} fill={fur.blush} fillOpacity={0.75} />
      <Path d={FOLDED_TIP_PATH} fill={fur.base} {...edgeProps} />
      <RoundStroke d={buildSymmetricPath(WHISKERS_PATH)} {...edgeProps} />
      <AnimalFace
        eye={{ x: 40, y: 4 }}
        nose={{ x: 0, y: 28, scale: 0.85 }}
        fur={fur}
        colors={colors}
      />
    </G>
  );
}
