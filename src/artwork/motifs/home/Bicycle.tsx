import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { WindowBoxes } from "./WindowBoxes";
import type { ArtColors } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type BicycleProps = { placement: Placement; frameColor: string; colors: ArtColors };

const HUBS = [-35, 35].map((x) => ({ x, y: -24 }));
const FRAME_PATH =
  "M-35-24H-5L-18-62M-35-24L-15-54M-5-24Q16-30 25-54M-11-40Q10-42 24-58M35-24L21-70";
const SADDLE_AND_HANDLEBAR_PATH = "M-26-65H-11M21-70Q18-77 8-74M-5-24L0-15H5";
const BASKET_PATH = "M26-70H50L47-53H29Z";

/** A bicycle with a basket of flowers, 120 wide and 80 tall, standing centered on the origin. */
export function Bicycle({ placement, frameColor, colors }: BicycleProps): ReactNode {
  const { black, gold, white } = colors;
  const spokesPath = buildRadialPath("M0 0V22", 10);
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d={repeatPath(buildCirclePath(0, 0, 22), HUBS)}
        fill={white}
        fillOpacity={0.55}
        stroke={black}
        strokeWidth={4}
      />
      <RoundStroke d={repeatPath(spokesPath, HUBS)} stroke={black} strokeWidth={0.8} />
      <RoundStroke d={FRAME_PATH} stroke={frameColor} strokeWidth={4.5} />
      <RoundStroke d={SADDLE_AND_HANDLEBAR_PATH} stroke={black} strokeWidth={4.5} />
      <Path d={BASKET_PATH} fill={gold.dark} />
      <WindowBoxes
        placements={[{ x: 38, y: -71, scale: 0.55 }]}
        boxColor={gold.deep}
        flowerColor={white}
        colors={colors}
      />
    </G>
  );
}
