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

const WALL_PATH = "M-80 0V-250C-50-252-40-276-40-306C-40-352 40-352 40-306C40-276 50-252 80-250V0Z";
const COPING_PATH =
  "M0-356V-341C20-341 40-329 40-306C40-276 50-252 72-251C86-251 86-269 75-268Q69-266 72-261";
const RAILING_PATH =
  "M0-140H62V-114H0M0-140V-114M10-140V-114M21-140V-114M31-140V-114M42-140V-114M52-140V-114";
const BALCONY_PATH = "M-68-115H68V-109H58L52-101V-109H-52V-101L-58-109H-68Z";
const WINDOWS = [
  ...[-32, 32].flatMap((x) => [
    { x, y: -224, scale: 0.9 },
    { x, y: -146, scale: 1.1 }
  ]),
  { x: -36, y: -62 }
];
const BOXES = [
  { x: -32, y: -200, scale: 0.85 },
  { x: 32, y: -200, scale: 0.85 },
  { x: -36, y: -35 }
];

/** A house with a bell gable and a balcony, 160 wide and 360 tall. */
export function BellGableHouse({ placement, wallRamp, trimRamp, colors }: HouseProps): ReactNode {
  const windowProps = { frameColor: wallRamp.deep, colors };
  return (
    <G transform={formatTransform(placement)}>
      <HouseWall outlinePath={WALL_PATH} width={160} height={250} ramp={wallRamp} />
      <RoundStroke d={buildSymmetricPath(COPING_PATH)} stroke={wallRamp.deep} strokeWidth={7} />
      <LitWindows placements={WINDOWS} shape="arch" {...windowProps} />
      <LitWindows placements={[{ x: 0, y: -294 }]} shape="round" {...windowProps} />
      <RoundStroke d={buildSymmetricPath(RAILING_PATH)} stroke={colors.black} strokeWidth={2.2} />
      <Path d={BALCONY_PATH} fill={colors.white} />
      <WindowBoxes
        placements={BOXES}
        boxColor={colors.white}
        flowerColor={colors.petal.light}
        colors={colors}
      />
      <FrontDoor placement={{ x: 30, y: 0, scale: 0.96 }} ramp={trimRamp} colors={colors} />
    </G>
  );
}
