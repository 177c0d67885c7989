import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { Leaves } from "../botanical/Leaves";
import { LemonSlice } from "../botanical/LemonSlice";
import { RoundStroke } from "../RoundStroke";

type LemonadeGlassProps = { placement: Placement; colors: ArtColors };

const ICE_PATH = "M-12-19H12Q19-19 19-12V12Q19 19 12 19H-12Q-19 19-19 12V-12Q-19-19-12-19Z";
const ICE_PLACEMENTS = [
  { x: 46, y: 22, rotation: 20 },
  { x: 6, y: 54, rotation: -18, scale: 0.9 },
  { x: -42, y: 44, rotation: 40, scale: 0.65 }
];

const MINT_PLACEMENTS = [
  { x: 18, y: -40, rotation: -24, scale: 0.6 },
  { x: 18, y: -40, rotation: 34, scale: 0.5 }
];
const STRAW_PATH = "M20 10L112-70";

/**
 * A glass of lemonade seen from above, of radius 100 and centered on the origin, with a
 * straw to (120, -78).
 */
export function LemonadeGlass({ placement, colors }: LemonadeGlassProps): ReactNode {
  const { yellow, foliage, white } = colors;
  return (
    <G transform={formatTransform(placement)}>
      <Circle cx={4} cy={7} r={100} fill={colors.black} fillOpacity={0.16} />
      <Circle r={96} fill={foliage.pale} stroke={white} strokeWidth={8} />
      <Circle r={83} fill={yellow.light} />
      <Path
        d={repeatPath(ICE_PATH, ICE_PLACEMENTS)}
        fill={yellow.pale}
        stroke={white}
        strokeWidth={3}
      />
      <LemonSlice placement={{ x: -26, y: -18, scale: 0.49 }} colors={colors} />
      <Leaves placements={MINT_PLACEMENTS} ramp={foliage} />
      <RoundStroke d={STRAW_PATH} stroke={colors.petal.base} strokeWidth={15} />
      <Path d={STRAW_PATH} stroke={white} strokeWidth={15} strokeDasharray="10 12" />
    </G>
  );
}
