import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildSymmetricPath } from "../../paths/repeatPath";

type BowProps = { placement: Placement; ramp: ColorRamp; hasLongTails?: boolean };

const SHORT_TAILS_PATH =
  "M-6-4C-26 6-38 28-66 32L-54 41L-56 56C-26 48-16 22 2 6ZM6-4C28 4 42 22 70 24L60 35L63 49C32 44 18 22-2 6Z";
const TAIL_START_PATH = "M10-4C42 32 84 56 146 42L156 72C84 90 28 60-2 12Z";
const TAIL_FOLD_PATH = "M156 72C146 78 134 84 132 94L120 64L146 50Z";
const TAIL_END_PATH = "M128 64C176 72 212 26 276 40L256 58L282 74C218 58 186 104 132 94Z";
const TAIL_SHEEN_PATH = "M44 42C72 60 104 64 136 56C106 70 70 66 44 42Z";
const LOOPS_PATH =
  "M-4-6C-20-36-56-56-72-42C-84-30-80 0-62 8C-44 14-20 8-4 6ZM4-6C22-38 58-54 74-38C85-26 79 2 60 9C42 14 20 8 4 6Z";
const OPENINGS_PATH = "M-8 1C-26-12-56-18-64-8C-68 4-36 6-8 1ZM8 1C26-12 56-16 63-6C66 5 36 6 8 1Z";
const HIGHLIGHTS_PATH =
  "M-24-22C-38-38-58-48-68-35C-54-38-40-32-24-22ZM26-23C40-38 60-45 69-32C56-36 42-32 26-23Z";
const KNOT_PATH = "M-10-11Q0-16 10-11Q15 0 10 11Q0 15-10 11Q-15 0-10-11Z";

/** Two folded tails that span x in [-188, 188] and end at y = 64. */
function LongTails({ ramp }: { ramp: ColorRamp }): ReactNode {
  return (
    <G transform="scale(0.667)">
      <Path d={buildSymmetricPath(TAIL_END_PATH)} fill={ramp.dark} />
      <Path d={buildSymmetricPath(TAIL_FOLD_PATH)} fill={ramp.deep} />
      <Path d={buildSymmetricPath(TAIL_START_PATH)} fill={ramp.base} />
      <Path d={buildSymmetricPath(TAIL_SHEEN_PATH)} fill={ramp.light} />
    </G>
  );
}

/** A tied bow with its knot at the origin: 160 wide, from y = -48 to 56. */
export function Bow({ placement, ramp, hasLongTails }: BowProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      {hasLongTails ? <LongTails ramp={ramp} /> : <Path d={SHORT_TAILS_PATH} fill={ramp.dark} />}
      <Path d={LOOPS_PATH} fill={ramp.base} />
      <Path d={OPENINGS_PATH} fill={ramp.deep} />
      <Path d={HIGHLIGHTS_PATH} fill={ramp.light} />
      <Path d={KNOT_PATH} fill={ramp.base} stroke={ramp.dark} strokeWidth={2.5} />
    </G>
  );
}
