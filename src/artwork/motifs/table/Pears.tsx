import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

type PearsProps = { placements: readonly Placement[]; colors: ArtColors };

const PEAR_PATH = "M0 0C-22 3-24-20-13-30C-8-35-10-48 0-48C10-48 8-35 13-30C24-20 22 3 0 0Z";
const SHADE_PATH = "M0 0C16-6 14-20 8-29C4-35 6-44 0-48C10-48 8-35 13-30C24-20 22 3 0 0Z";
const STALK_AND_LEAF_PATH = "M-1-46L-4-58H-1L1-52C4-60 12-62 18-60C16-53 8-49 1.5-50L2-46Z";

/** One pear per placement, 40 wide and 60 tall, standing on the origin. */
export function Pears({ placements, colors }: PearsProps): ReactNode {
  return (
    <>
      <Path d={repeatPath(PEAR_PATH, placements)} fill={colors.yellow.base} />
      <Path d={repeatPath(SHADE_PATH, placements)} fill={colors.yellow.dark} />
      <RoundStroke
        d={repeatPath("M-13-13Q-14-20-9-25", placements)}
        stroke={colors.yellow.pale}
        strokeWidth={2.5}
      />
      <Path d={repeatPath(STALK_AND_LEAF_PATH, placements)} fill={colors.foliage.dark} />
    </>
  );
}
