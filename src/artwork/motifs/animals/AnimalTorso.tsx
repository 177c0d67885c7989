import type { PropsWithChildren, ReactNode } from "react";
import { Path } from "react-native-svg";

import type { FurColors } from "./furColors";
import type { ColorRamp } from "../../../types/artwork";
import { buildSymmetricPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

const KNIT_STROKES = {
  stripes: {
    d: "M-72 112Q0 136 72 112M-86 144Q0 168 86 144M-92 176Q0 200 92 176M-96 208Q0 232 96 208M-99 240Q0 264 99 240M-101 272Q0 296 101 272M-102 304Q0 328 102 304",
    strokeWidth: 11
  },
  zigzags: {
    d: "M-84 140l12 18 18-10 14 18 19-13L0 170L21 153l19 13 14-18 18 10 12-18M-100 262l20 16 20-13 20 16 20-14L0 282l20-15 20 14 20-16 20 13 20-16M-100 286l20 16 20-13 20 16 20-14L0 306l20-15 20 14 20-16 20 13 20-16",
    strokeWidth: 6
  },
  dots: {
    d: "M-75 140H76M-90 168H91M-75 196H76M-90 224H91M-75 252H76M-90 280H91M-75 308H76",
    strokeWidth: 10,
    strokeDasharray: "0.1 29.9"
  }
};

type AnimalTorsoProps = PropsWithChildren<{
  ramp: ColorRamp;
  fur: FurColors;
  knit: keyof typeof KNIT_STROKES;
}>;

const SWEATER_PATH = "M-46 66C-100 90-108 200-108 330Q0 358 108 330C108 200 100 90 46 66Z";
const TROUSERS_PATH = "M-104 320H104L98 520H10L0 410L-10 520H-98Z";
const CHIN_SHADOW_PATH = "M-46 66Q-60 72-68 86Q0 136 68 86Q60 72 46 66Z";
const SLEEVE_PATH =
  "M58 78C100 92 128 150 130 190C132 232 90 240 54 230L58 186C74 190 84 186 82 172C78 146 62 120 58 78Z";
const CUFF_PATH = "M54 183L70 186Q76 210 66 235L50 232Z";
const PAW_PATH = "M58 188C40 176 20 184 20 204C20 224 38 232 55 227Q62 208 58 188Z";
const TOES_PATH = "M22 198l11 2M23 212l10-1";

/**
 * A sweater and trousers under a head at the origin: 260 wide and open-ended at y = 520.
 * The paws hold `children` at (0, 205).
 */
export function AnimalTorso({ ramp, fur, knit, children }: AnimalTorsoProps): ReactNode {
  return (
    <>
      <Path d={TROUSERS_PATH} fill={ramp.deep} />
      <Path d={SWEATER_PATH} fill={ramp.base} />
      <RoundStroke {...KNIT_STROKES[knit]} stroke={ramp.pale} />
      <Path d={CHIN_SHADOW_PATH} fill={ramp.dark} />
      <Path d={buildSymmetricPath(SLEEVE_PATH)} fill={ramp.dark} />
      {children}
      <Path d={buildSymmetricPath(CUFF_PATH)} fill={ramp.light} />
      <Path
        d={buildSymmetricPath(PAW_PATH + TOES_PATH)}
        fill={fur.base}
        stroke={fur.shade}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
}
