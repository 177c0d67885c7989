import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { HEART_PATH } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type HeartChimneyProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const STACK_PATH = "M-13 0H13V70H-13ZM-7 0L-6-11H6L7 0Z";
const CAP_PATH = "M-17-2H17V6H-17Z";
const SHEEN_PATH = "M-7.4-2.6Q-7.6-6-4.6-6.2";
const SMALL_HEARTS: readonly Placement[] = [
  { x: 0, y: -23, scale: 0.8, rotation: 8 },
  { x: -13, y: -45, scale: 1.4, rotation: -12 }
];
const LARGE_HEART: Placement = { x: -52, y: -70, scale: 2.8, rotation: -16 };

/** A chimney with its cap at the origin. Hearts of smoke drift up and left, to (-82, -100). */
export function HeartChimney({ placement, ramp, colors }: HeartChimneyProps): ReactNode {
  const { red, white } = colors;
  return (
    <G transform={formatTransform(placement)}>
      <Path d={STACK_PATH} fill={ramp.dark} />
      <Path d={CAP_PATH} fill={ramp.deep} />
      <Path d={repeatPath(HEART_PATH, SMALL_HEARTS)} fill={red.light} />
      <Path d={repeatPath(HEART_PATH, [LARGE_HEART])} fill={red.base} />
      <RoundStroke
        d={repeatPath(SHEEN_PATH, [LARGE_HEART])}
        stroke={white}
        strokeOpacity={0.7}
        strokeWidth={3}
      />
    </G>
  );
}
