import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { FrontDoor } from "./FrontDoor";
import type { HouseProps } from "./houseProps";
import { HouseWall } from "./HouseWall";
import { LitWindows } from "./LitWindows";
import { WindowBoxes } from "./WindowBoxes";
import { formatTransform } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

const WALL_PATH = "M-85 0V-200H85V0Z";
const ROOF_PATH = "M-91-198Q-74-230-70-282H70Q74-230 91-198Z";
const CHIMNEY_PATH = "M30-280V-302H27V-308H33V-318H41V-308H47V-318H55V-308H61V-302H58V-280Z";
const TILE_ROW_PATH = `M-63 0${"q7 12 14 0".repeat(9)}`;
const TILE_ROWS = [-268, -253, -238, -223].map((y, index) => ({
  x: 0,
  y,
  scale: 1.04 + 0.06 * index
}));
const CORNICES_PATH = "M-89-198H89M-71-282H71";
const AWNING_STRIPE_PATH = "M-6-96H6V-76A6 6 0 0 1-6-76Z";
const LIGHT_STRIPES = [14, 38, 62].map((x) => ({ x, y: 0 }));
const DARK_STRIPES = [2, 26, 50, 74].map((x) => ({ x, y: 0 }));
const DORMERS = [-34, 34].map((x) => ({ x, y: -234, scale: 0.8 }));
const WINDOWS = [
  ...[-52, 0, 52].map((x) => ({ x, y: -156, scale: 0.9 })),
  { x: 20, y: -54 },
  { x: 56, y: -54 }
];
const BOXES = [-52, 0, 52].map((x) => ({ x, y: -130, scale: 0.82 }));

/** A house with a tiled mansard roof and a striped awning, 170 wide and 320 tall. */
export function MansardHouse({ placement, wallRamp, trimRamp, colors }: HouseProps): ReactNode {
  const windowProps = { frameColor: trimRamp.deep, colors };
  return (
    <G transform={formatTransform(placement)}>
      <HouseWall outlinePath={WALL_PATH} width={170} height={200} ramp={wallRamp} />
      <Path d={CHIMNEY_PATH} fill={wallRamp.dark} />
      <Path d={ROOF_PATH} fill={trimRamp.deep} />
      <RoundStroke
        d={repeatPath(TILE_ROW_PATH, TILE_ROWS)}
        stroke={trimRamp.base}
        strokeWidth={1.8}
      />
      <RoundStroke d={CORNICES_PATH} stroke={trimRamp.light} strokeWidth={7} />
      <LitWindows placements={DORMERS} shape="arch" {...windowProps} />
      <LitWindows placements={WINDOWS} shape="sash" {...windowProps} />
      <Path d={repeatPath(AWNING_STRIPE_PATH, LIGHT_STRIPES)} fill={colors.white} />
      <Path d={repeatPath(AWNING_STRIPE_PATH, DARK_STRIPES)} fill={trimRamp.dark} />
      <WindowBoxes
        placements={BOXES}
        boxColor={trimRamp.dark}
        flowerColor={colors.white}
        colors={colors}
      />
      <FrontDoor placement={{ x: -44, y: 0 }} ramp={trimRamp} colors={colors} />
    </G>
  );
}
