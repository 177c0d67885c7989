import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { repeatPath, type Placement } from "../../paths/placement";
import { getRedRamp } from "../redRamp";
import { RoundStroke } from "../RoundStroke";

type StrawberriesProps = { placements: readonly Placement[]; colors: ArtColors };

const BERRY_PATH = "M0-34C18-44 42-34 41-10C40 16 16 48 0 50C-16 48-40 16-41-10C-42-34-18-44 0-34Z";
const SHADE_PATH = "M28-35C37-30 42-22 41-10C40 16 16 48 0 50C-4 49-8 47-12 43C12 36 36-4 28-35Z";
const SEEDS_PATH = "M-28-12v4M-10-8v4M9-8v4M27-12v4M-20 6v4M0 9v4M19 6v4M-10 23v4M9 23v4M0 37v3";
const CALYX_PATH =
  "M-3-40L-1-56H5L4-40C12-47 22-46 29-41C23-37 18-35 13-35C20-31 24-25 24-19C16-19 9-23 5-28C6-22 4-16 0-12C-5-16-7-22-6-28C-10-23-17-19-25-20C-24-26-20-31-14-35C-19-35-25-38-29-42C-21-47-11-46-3-40Z";

/** One strawberry centered on each placement, 82 wide and 106 tall with its stalk up. */
export function Strawberries({ placements, colors }: StrawberriesProps): ReactNode {
  const ramp = getRedRamp(colors);
  return (
    <>
      <Path
        d={repeatPath(BERRY_PATH, placements)}
        fill={colors.isDark ? ramp.dark : mixColors(ramp.base, ramp.light, 0.12)}
      />
      <Path d={repeatPath(SHADE_PATH, placements)} fill={ramp.deep} fillOpacity={0.5} />
      <RoundStroke
        d={repeatPath(SEEDS_PATH, placements)}
        stroke={colors.gold.pale}
        strokeWidth={2.6}
      />
      <Path d={repeatPath(CALYX_PATH, placements)} fill={colors.foliage.base} />
    </>
  );
}
