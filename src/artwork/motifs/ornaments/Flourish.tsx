import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { formatTransform, type Placement } from "../../paths/placement";
import { buildSymmetricPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

type FlourishProps = { placement: Placement; color: string };

const SCROLL_PATH =
  "M130-4C100 16 70-18 38-14C18-11 20 12 36 11C47 10 47-3 38-3M62-11C74 2 84 12 100 14";
const DIAMOND_PATH = "M0-16L9 0L0 16L-9 0Z";

/** A diamond between two scrolls, 260 wide and centered on the origin. */
export function Flourish({ placement, color }: FlourishProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke
        d={buildSymmetricPath(SCROLL_PATH)}

        stroke={color}
        strokeWidth={2.6}
      />
      <Path d={DIAMOND_PATH} fill={color} />
    </G>
  );
}
