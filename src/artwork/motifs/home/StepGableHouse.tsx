import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { FrontDoor } from "./FrontDoor";
import type { HouseProps } from "./houseProps";
import { HouseWall } from "./HouseWall";
import { LitWindows } from "./LitWindows";
import { WindowBoxes } from "./WindowBoxes";
import { formatTransform } from "../../paths/placement";
import { buildSymmetricPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

const WALL_PATH = "M-80 0V-272H-60V-298H-40V-324H-19V-352H19V-324H40V-298H60V-272H80V0Z";
const COPING_PATH =
  "M58-277H84V-269H58ZM38-303H64V-295H38ZM17-329H44V-321H17ZM0-369A12 12 0 0 1 12-357H23V-349H0Z";
const COURSES_PATH = "M-78-110H78M-78-260H78";
const WINDOWS = [
  ...[-48, 0, 48].flatMap((x) => [
    { x, y: -224, scale: 0.86 },
    { x, y: -157, scale: 0.86 }
  ]),
  { x: 36, y: -60, scale: 1.1 }
];
const BOXES = [-48, 0, 48].map((x) => ({ x, y: -133, scale: 0.8 }));

/** A canal house with a stepped gable, 160 wide and 370 tall. */
export function StepGableHouse({ placement, wallRamp, trimRamp, colors }: HouseProps): ReactNode {
  const windowProps = { frameColor: trimRamp.deep, colors };
  return (
    <G transform={formatTransform(placement)}>
      <HouseWall outlinePath={WALL_PATH} width={160} height={272} ramp={wallRamp} />
      <Path d={buildSymmetricPath(COPING_PATH)} fill={wallRamp.deep} stroke={wallRamp.deep} />
      <RoundStroke d={COURSES_PATH} stroke={wallRamp.pale} strokeWidth={4} />
      <LitWindows placements={WINDOWS} shape="sash" {...windowProps} />
      <LitWindows placements={[{ x: 0, y: -296, scale: 0.8 }]} shape="arch" {...windowProps} />
      <WindowBoxes
        placements={BOXES}
        boxColor={trimRamp.dark}
        flowerColor={colors.white}
        colors={colors}
      />
      <FrontDoor placement={{ x: -36, y: 0 }} ramp={trimRamp} colors={colors} />
    </G>
  );
}
