import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type FlamesProps = { placements: readonly Placement[]; colors: ArtColors };

const FLAME_PATH = "M2-42C3-30 12-24 12-13C12-5 6 0 0 0C-7 0-12-5-12-13C-12-24-3-30 2-42Z";
const CORE_PATH = "M0-23C3-17 6-14 6-9C6-1-6-1-6-9C-6-14-2-17 0-23Z";

/** One candle flame per placement, 24 wide and 42 tall, with its base at the origin. */
export function Flames({ placements, colors }: FlamesProps): ReactNode {
  return (
    <>
      <Path d={repeatPath(FLAME_PATH, placements)} fill={colors.amber.base} />
      <Path d={repeatPath(CORE_PATH, placements)} fill={colors.white} />
    </>
  );
}
