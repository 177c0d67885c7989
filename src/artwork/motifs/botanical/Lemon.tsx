import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type LemonProps = { placement: Placement; colors: ArtColors };

const PEEL_PATH =
  "M0 0C10 0 14 7 22 12C58 32 79 68 79 108C79 148 58 178 30 197C16 206 14 229 0 230C-14 229-16 206-30 197C-58 178-79 148-79 108C-79 68-58 32-22 12C-14 7-10 0 0 0Z";
const MIDTONE_PATH =
  "M0 0C6 2 9 9 15 15C46 40 63 70 61 108C59 146 38 176 8 190C-4 195-14 195-22 194Q-10 204 6 202C4 214 2 224-4 228C-15 223-17 205-30 197C-58 178-79 148-79 108C-79 68-58 32-22 12C-14 7-10 0 0 0Z";
const LIT_SIDE_PATH =
  "M-18 24C10 26 26 60 22 96C18 134-8 164-36 162C-60 156-72 128-70 102C-68 66-46 28-18 24Z";
const REFLECTION_PATH = "M73 104C73 142 56 170 32 188C52 166 68 140 73 104Z";
const GLOSS_PATH =
  "M-28 40C-20 38-18 46-23 52C-36 66-44 80-48 98C-50 106-59 105-58 96C-56 74-44 52-28 40ZM-54 114C-47 114-46 130-52 131C-59 131-60 114-54 114Z";
const DARK_PORES_PATH =
  "M40 70v1M49 92v1M37 106v1M47 122v1M32 138v1M36 152v1M18 158v1M16 174v1M-2 178v1";
const LIGHT_PORES_PATH =
  "M-10 52v1M2 72v1M-20 78v1M-8 98v1M-30 108v1M-18 126v1M-36 138v1M62 150v1M66 76v1";

/** A glossy lemon, 160 wide and 230 long, that hangs from its stalk end at the origin. */
export function Lemon({ placement, colors }: LemonProps): ReactNode {
  const { yellow } = colors;
  return (
    <G transform={formatTransform(placement)}>
      <Path d={PEEL_PATH} fill={yellow.dark} />
      <Path d={MIDTONE_PATH + REFLECTION_PATH} fill={yellow.base} />
      <Path d={LIT_SIDE_PATH} fill={mixColors(yellow.base, yellow.light, 0.7)} />
      <Path d={GLOSS_PATH} fill={colors.white} fillOpacity={0.9} />
      <RoundStroke d={DARK_PORES_PATH} stroke={yellow.dark} strokeWidth={4} />
      <RoundStroke d={LIGHT_PORES_PATH} stroke={yellow.pale} strokeWidth={3.4} />
    </G>
  );
}
