import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { formatTransform, repeatPath, type Placement } from "../../paths/placement";
import { MIRRORED_PAIR } from "../../paths/symmetry";

type RibbonBowProps = { placement: Placement; ramp: ColorRamp };

const TAIL_START_PATH = "M10-4C42 32 84 56 146 42L156 72C84 90 28 60-2 12Z";
const TAIL_FOLD_PATH = "M156 72C146 78 134 84 132 94L120 64L146 50Z";
const TAIL_END_PATH = "M128 64C176 72 212 26 276 40L256 58L282 74C218 58 186 104 132 94Z";
const LOOP_PATH = "M8-12C34-48 84-72 106-52C122-36 120 6 100 20C76 34 34 20 8 10Z";
const LOOP_INSIDE_PATH = "M10 2C44-8 92-12 104 4C106 14 94 22 76 22C54 22 28 14 10 6Z";
const LOOP_SHEEN_PATH = "M34-28C54-48 82-60 98-48C78-50 56-42 34-28Z";
const TAIL_SHEEN_PATH = "M44 42C72 60 104 64 136 56C106 70 70 66 44 42Z";
const KNOT_PATH = "M-15-19Q0-25 15-19Q23 0 15 19Q0 25-15 19Q-23 0-15-19Z";

/** A bow with its knot at the origin. The tails span x in [-282, 282] and end at y = 96. */
export function RibbonBow({ placement, ramp }: RibbonBowProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={repeatPath(TAIL_END_PATH, MIRRORED_PAIR)} fill={ramp.dark} />
      <Path d={repeatPath(TAIL_FOLD_PATH, MIRRORED_PAIR)} fill={ramp.deep} />
      <Path d={repeatPath(TAIL_START_PATH, MIRRORED_PAIR)} fill={ramp.base} />
      <Path
        d={repeatPath(LOOP_PATH, MIRRORED_PAIR)}
        fill={ramp.base}
        stroke={ramp.dark}
        strokeWidth={2}
      />
      <Path d={repeatPath(LOOP_INSIDE_PATH, MIRRORED_PAIR)} fill={ramp.deep} />
      <Path d={KNOT_PATH} fill={ramp.base} stroke={ramp.deep} strokeWidth={2} />
      <Path d={repeatPath(LOOP_SHEEN_PATH + TAIL_SHEEN_PATH, MIRRORED_PAIR)} fill={ramp.light} />
    </G>
  );
}
