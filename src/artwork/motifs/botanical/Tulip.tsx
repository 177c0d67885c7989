import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";

type TulipProps = { placement: Placement; ramp: ColorRamp };

const BACK_PETALS_PATH =
  "M-36-70C-44-104-36-130-22-146C-14-142-8-136-4-130C2-140 10-148 19-151C36-132 44-104 36-70Z";
const RIGHT_PETAL_PATH = "M-4 0C-30-40-14-108 52-136C52-116 60-92 59-64C58-24 34 2-4 0Z";
const LEFT_PETAL_PATH =
  "M4 0C-36 3-60-24-60-64C-60-90-52-110-56-132C-10-118 26-84 26-44C26-24 18-8 4 0Z";
const STREAK_PATH =
  "M-6-7C-38-20-50-56-44-100C-40-62-30-30-6-7ZM-2-9C-18-34-24-62-28-94C-14-66-6-38-2-9ZM3-11C4-34 1-54-6-76C9-56 11-32 3-11ZM26-16C44-38 46-70 43-102C53-70 51-36 26-16Z";

/** A tulip head, 120 wide and 150 tall. The origin is its base, where the stem joins. */
export function Tulip({ placement, ramp }: TulipProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={BACK_PETALS_PATH} fill={mixColors(ramp.dark, ramp.deep, 0.5)} />
      <Path d={RIGHT_PETAL_PATH} fill={mixColors(ramp.base, ramp.dark, 0.5)} />
      <Path d={LEFT_PETAL_PATH} fill={mixColors(ramp.base, ramp.light, 0.35)} />
      <Path d={STREAK_PATH} fill={ramp.pale} fillOpacity={0.6} />
    </G>
  );
}
