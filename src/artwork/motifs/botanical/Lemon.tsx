import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type LemonProps = { placement: Placement; ramp: ColorRamp };

const PEEL_PATH =
  "M0 0C10-1 15 3 20 9C58 21 81 62 80 110C79 158 55 192 24 208C18 213 15 228 1 230C-13 229-15 214-23 208C-58 191-81 154-80 106C-79 58-54 20-20 9C-15 3-10 0 0 0Z";
const MIDTONE_PATH =
  "M0 0C8 0 12 5 16 11C50 28 66 64 63 106C60 152 36 190 4 199C-6 202-22 202-38 199C-66 178-81 146-80 106C-79 58-54 20-20 9C-15 3-10 0 0 0Z";
const LIT_SIDE_PATH =
  "M-12 22C18 22 36 54 33 94C30 136 6 170-22 170C-50 170-68 140-67 102C-66 58-42 22-12 22Z";
const GLINT_PATH =
  "M-24 38C-44 52-56 78-55 106C-54 112-48 112-47 106C-45 82-36 60-20 44C-18 39-20 36-24 38ZM-51 121C-57 122-54 138-48 137C-43 135-45 121-51 121Z";
const PORES_PATH =
  "M44 66v1M52 86v1M41 98v1M51 114v1M38 128v1M46 140v1M27 148v1M33 163v1M14 166v1M18 181v1M0 180v1M-12 190v1M-24 183v1M20 122v1M8 146v1M68 100v1M66 130v1M57 156v1M44 178v1M28 193v1M5 212v1";

/** A lemon, 160 wide and 230 long, that hangs from its stalk end at the origin. */
export function Lemon({ placement, ramp }: LemonProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={PEEL_PATH} fill={mixColors(ramp.base, ramp.dark, 0.7)} />
      <Path d={MIDTONE_PATH} fill={mixColors(ramp.base, ramp.light, 0.15)} />
      <Path d={LIT_SIDE_PATH} fill={mixColors(ramp.base, ramp.light, 0.45)} />
      <Path d={GLINT_PATH} fill={ramp.pale} />
      <RoundStroke d={PORES_PATH} stroke={mixColors(ramp.dark, ramp.deep, 0.2)} strokeWidth={3.4} />
    </G>
  );
}
