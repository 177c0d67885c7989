import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type LemonProps = { placement: Placement; ramp: ColorRamp };

const PEEL_PATH =
  "M0 0C12-1 15 8 22 14C56 34 80 68 80 110C80 152 56 184 26 201C16 208 16 228 1 230C-14 229-14 209-25 202C-58 184-81 150-80 106C-79 64-52 32-22 14C-15 8-12 0 0 0Z";
const MIDTONE_PATH =
  "M0 0C8 0 10 9 16 16C48 40 66 70 64 108C62 148 40 178 14 192C4 198-8 199-18 197C-10 204 0 204 8 203C6 214 5 225-3 229C-14 225-15 208-25 202C-58 184-81 150-80 106C-79 64-52 32-22 14C-15 8-12 0 0 0Z";
const LIT_SIDE_PATH =
  "M-22 14C10 30 30 62 26 102C22 142-6 172-48 184C-68 165-81 138-80 106C-79 64-52 32-22 14Z";
const GLINT_PATH =
  "M-30 40C-52 58-64 84-62 116C-55 88-46 64-30 40ZM-24 58C-36 70-44 88-45 106C-38 90-33 74-24 58Z";
const PORES_PATH =
  "M44 66v1M52 86v1M41 98v1M51 114v1M38 128v1M46 140v1M27 148v1M33 163v1M14 166v1M18 181v1M0 180v1M-12 190v1M-24 183v1M20 122v1M8 146v1M68 100v1M66 130v1M57 156v1M44 178v1M28 193v1M5 212v1";

/** A lemon, 160 wide and 230 long, that hangs from its stalk end at the origin. */
export function Lemon({ placement, ramp }: LemonProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={PEEL_PATH} fill={mixColors(ramp.base, ramp.dark, 0.55)} />
      <Path d={MIDTONE_PATH} fill={mixColors(ramp.base, ramp.light, 0.2)} />
      <Path d={LIT_SIDE_PATH} fill={mixColors(ramp.base, ramp.light, 0.48)} />
      <Path d={GLINT_PATH} fill={ramp.pale} />
      <RoundStroke d={PORES_PATH} stroke={mixColors(ramp.dark, ramp.deep, 0.2)} strokeWidth={3.4} />
    </G>
  );
}
