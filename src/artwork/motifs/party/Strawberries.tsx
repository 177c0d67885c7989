import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { getPartyRamps } from "./partyRamps";
import type { ArtColors } from "../../../types/artwork";
import { repeatPath, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type StrawberriesProps = { placements: readonly Placement[]; colors: ArtColors };

const BERRY_PATH = "M0-18C14-25 25-16 23-2C21 12 9 26 0 26C-9 26-21 12-23-2C-25-16-14-25 0-18Z";
const SHADE_PATH = "M16-19C22-16 24-9 23-2C21 12 9 26 0 26C-3 26-6 24-9 22C8 20 20-2 16-19Z";
const SEEDS_PATH = "M-14-6v2M-4-5v2M6-5v2M15-5v2M-10 4v2M0 5v2M10 4v2M-5 14v2M5 14v2";
const CALYX_PATH =
  "M-1-22L0-32L4-31L3-22Q12-28 20-22Q14-19 9-19Q14-16 14-10Q7-11 3-15Q2-10-2-7Q-5-11-4-16Q-9-11-16-12Q-14-17-9-19Q-15-19-19-23Q-10-27-1-22Z";

/** One strawberry centered on each placement: 48 wide, from y = -32 to its tip at y = 26. */
export function Strawberries({ placements, colors }: StrawberriesProps): ReactNode {
  const { berry } = getPartyRamps(colors);
  return (
    <>
      <Path
        d={repeatPath(BERRY_PATH, placements)}
        fill={berry.base}
        stroke={berry.dark}
        strokeWidth={2}
      />
      <Path d={repeatPath(SHADE_PATH, placements)} fill={berry.deep} fillOpacity={0.45} />
      <RoundStroke d={repeatPath(SEEDS_PATH, placements)} stroke={berry.pale} strokeWidth={2.4} />
      <Path d={repeatPath(CALYX_PATH, placements)} fill={colors.foliage.deep} />
    </>
  );
}
