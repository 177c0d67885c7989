import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { Flames } from "./Flames";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";
import { LightGlows } from "../sky/LightGlows";

type CandlestickProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const HOLDER_PATH =
  "M-32 0C-32-12-10-12-6-26C-14-32-14-40-5-46C-3-54-4-62-7-68C-18-68-22-72-22-76H-12V-92H12V-76H22C22-72 18-68 7-68C4-62 3-54 5-46C14-40 14-32 6-26C10-12 32-12 32 0Q0 7-32 0Z";
const HOLDER_SHINE_PATH = "M-20-4Q-10-8-6-14M-5-33V-39M-6-80V-87";
const WAX_PATH = "M-10-92L-8-208Q0-204 8-211L10-92Z";
const DRIP_PATH = "M-8-208Q0-204 8-211L9-190Q6-184 3-190Q0-196-2-188V-172Q-6-164-9-172Z";

/**
 * A lit taper in a brass holder, 64 wide and 256 tall, standing on the origin. Its glow ends
 * at y = -296.
 */
export function Candlestick({ placement, ramp, colors }: CandlestickProps): ReactNode {
  const { amber } = colors;
  return (
    <G transform={formatTransform(placement)}>
      <LightGlows centers={[{ x: 0, y: -230 }]} radius={66} color={amber.base} />
      <Path d={WAX_PATH} fill={ramp.base} />
      <Path d={DRIP_PATH} fill={ramp.pale} />
      <Path d={HOLDER_PATH} fill={amber.base} />
      <Flames placements={[{ x: 0, y: -214 }]} colors={colors} />
      <RoundStroke d={HOLDER_SHINE_PATH} stroke={amber.pale} strokeWidth={3} />
      <RoundStroke d="M0-207V-217M-12-75H12M-5-25H5M-4-47H4" stroke={amber.deep} strokeWidth={2} />
    </G>
  );
}
