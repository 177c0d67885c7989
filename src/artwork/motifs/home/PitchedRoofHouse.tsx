import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { FrontDoor } from "./FrontDoor";
import { HeartChimney } from "./HeartChimney";
import type { HouseProps } from "./houseProps";
import { HouseWall } from "./HouseWall";
import { LitWindows } from "./LitWindows";
import { ScallopedRoof } from "./ScallopedRoof";
import { WindowBoxes } from "./WindowBoxes";
import { formatTransform } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

const WALL_PATH = "M-100 0V-232L0-320L100-232V0Z";
const SHUTTERS_PATH = "M-32-25H-17V25H-32ZM17-25H32V25H17Z";
const SLATS_PATH = [-17, -9, -1, 7, 15].map((y) => `M-29 ${y}h8M21 ${y}h8`).join("");
const UPPER_WINDOWS = [-45, 45].map((x) => ({ x, y: -184, scale: 1.1 }));
const LOWER_WINDOWS = [-64, 64].map((x) => ({ x, y: -72, scale: 0.95 }));
const BOXES = [-45, 45].map((x) => ({ x, y: -152, scale: 1.15 }));

/** A shuttered house with a smoking chimney, 200 wide and 416 tall including the smoke. */
export function PitchedRoofHouse({ placement, wallRamp, trimRamp, colors }: HouseProps): ReactNode {
  const windowProps = { frameColor: wallRamp.deep, colors };
  return (
    <G transform={formatTransform(placement)}>
      <HeartChimney placement={{ x: 60, y: -316 }} ramp={wallRamp} colors={colors} />
      <HouseWall outlinePath={WALL_PATH} width={200} height={232} ramp={wallRamp} />
      <ScallopedRoof
        placement={{ x: 0, y: -322 }}
        scallopCount={7}
        ramp={trimRamp}
        colors={colors}
      />
      <Path d={repeatPath(SHUTTERS_PATH, UPPER_WINDOWS)} fill={trimRamp.light} />
      <RoundStroke
        d={repeatPath(SLATS_PATH, UPPER_WINDOWS)}
        stroke={trimRamp.dark}
        strokeWidth={2}
      />
      <LitWindows placements={[...UPPER_WINDOWS, ...LOWER_WINDOWS]} shape="sash" {...windowProps} />
      <LitWindows placements={[{ x: 0, y: -254 }]} shape="round" {...windowProps} />
      <WindowBoxes
        placements={BOXES}
        boxColor={colors.white}
        flowerColor={colors.petal.pale}
        colors={colors}
      />
      <FrontDoor placement={{ x: 0, y: 0, scale: 1.22 }} ramp={trimRamp} colors={colors} />
    </G>
  );
}
