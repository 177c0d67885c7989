import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type MacaronProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const SHELLS_PATH =
  "M-50-40C-50-58-26-63 0-63C26-63 50-58 50-40ZM-50-20H50C50-3 26 0 0 0C-26 0-50-3-50-20Z";

/** A macaron in side view, 100 wide and 63 tall. The origin is the center of its base. */
export function Macaron({ placement, ramp, colors }: MacaronProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke d="M-39-30H39" stroke={colors.white} strokeWidth={16} />
      <Path d={SHELLS_PATH} fill={ramp.base} />
      <RoundStroke
        d="M-46-39H47M-46-21H47"
        stroke={ramp.dark}
        strokeWidth={8}
        strokeDasharray="1 6"
      />
      <RoundStroke d="M-36-50Q-26-57-8-57" stroke={ramp.pale} strokeWidth={3.5} />
    </G>
  );
}
