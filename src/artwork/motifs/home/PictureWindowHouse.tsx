import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { FrontDoor } from "./FrontDoor";
import { HeartChimney } from "./HeartChimney";
import type { HouseProps } from "./houseProps";
import { HouseWall } from "./HouseWall";
import { LitWindows } from "./LitWindows";
import { ROOF_SLOPE, ScallopedRoof } from "./ScallopedRoof";
import { WindowBoxes } from "./WindowBoxes";
import { formatTransform } from "../../paths/placement";

/** `windowTop` and `windowBottom` are y coordinates, before `placement` applies. */
type PictureWindowHouseProps = HouseProps & { windowTop: number; windowBottom: number };

export const PICTURE_WINDOW_WIDTH = 300;
export const PICTURE_WINDOW_HOUSE_WIDTH = 352;

const RIDGE_ABOVE_WINDOW = 92;
/** The height in which the door and the lower windows have scale 1. */
const GROUND_FLOOR_HEIGHT = 122;

/** A house whose wall is left blank for one large arched window. */
export function PictureWindowHouse({
  placement,
  windowTop,
  windowBottom,
  wallRamp,
  trimRamp,
  colors
}: PictureWindowHouseProps): ReactNode {
  const right = PICTURE_WINDOW_HOUSE_WIDTH / 2;
  const ridgeY = Math.round(windowTop - RIDGE_ABOVE_WINDOW);
  const eavesY = ridgeY + right * ROOF_SLOPE;
  const scale = -windowBottom / GROUND_FLOOR_HEIGHT;
  const windowOffsets = scale < 1 ? [-128, -66, 66, 128] : [-108, 108];
  return (
    <G transform={formatTransform(placement)}>
      <HeartChimney placement={{ x: 152, y: ridgeY + 96 }} ramp={wallRamp} colors={colors} />
      <HouseWall
        outlinePath={`M${-right} 0V${eavesY}L0 ${ridgeY}L${right} ${eavesY}V0Z`}
        width={PICTURE_WINDOW_HOUSE_WIDTH}
        height={-eavesY}
        ramp={wallRamp}
      />
      <ScallopedRoof
        placement={{ x: 0, y: ridgeY }}
        scallopCount={12}
        ramp={trimRamp}
        colors={colors}
      />
      <LitWindows
        placements={windowOffsets.map((x) => ({ x, y: -64 * scale, scale }))}
        shape="sash"
        frameColor={wallRamp.deep}
        colors={colors}
      />
      <WindowBoxes
        placements={windowOffsets.map((x) => ({ x, y: -36 * scale, scale }))}
        boxColor={colors.white}
        flowerColor={colors.petal.pale}
        colors={colors}
      />
      <FrontDoor placement={{ x: 0, y: 0, scale }} ramp={trimRamp} colors={colors} />
    </G>
  );
}
