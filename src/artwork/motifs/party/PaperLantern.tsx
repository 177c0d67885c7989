import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type PaperLanternProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const SHADE_PATH = "M-18-48C-66-38-66 38-18 48H18C66 38 66-38 18-48Z";
const LIT_AREA_PATH = "M-10-46C-46-34-46 34-10 46H10C46 34 46-34 10-46Z";
const CORE_PATH = "M0-30C-26-28-26 32 0 34C26 32 26-28 0-30Z";
const RIBS_PATH =
  "M-41-34Q0-26 41-34M-51-18Q0-8 51-18M-54 0Q0 10 54 0M-51 17Q0 28 51 17M-41 33Q0 42 41 33";
const CAPS_PATH = "M-19-56H19V-46H-19ZM-19 46H19V55H-19ZM-1 55H1V66L7 94H-7L-1 66Z";

/** A lit paper lantern of radius 54, centered on the origin, with a tassel down to y = 94. */
export function PaperLantern({ placement, ramp, colors }: PaperLanternProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={SHADE_PATH} fill={ramp.base} />
      <Path d={LIT_AREA_PATH} fill={ramp.light} />
      <Path d={CORE_PATH} fill={colors.yellow.pale} />
      <RoundStroke d={RIBS_PATH} stroke={ramp.dark} strokeWidth={1.8} strokeOpacity={0.7} />
      <Path d={CAPS_PATH} fill={colors.amber.deep} />
    </G>
  );
}
