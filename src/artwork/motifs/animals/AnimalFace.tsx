import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { FurColors } from "./furColors";
import type { ArtColors } from "../../../types/artwork";
import type { Point } from "../../../types/geometry";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

export type AnimalHeadProps = { placement: Placement; colors: ArtColors };

type AnimalFaceProps = {
  /** The eye on the right. The other eye is its reflection about x = 0. */
  eye: Point;
  nose: Placement;
  hasClosedEyes?: boolean;
  fur: FurColors;
  colors: ArtColors;
};

const OPEN_EYE_PATH = "M0-10C11-10 11 10 0 10C-11 10-11-10 0-10Z";
const CLOSED_EYE_PATH = "M-14 4C-10-12 10-12 14 4C14 8 10 8 9 5C5-5-5-5-9 5C-10 8-14 8-14 4Z";
const CHEEK_PATH = "M4 28C4 12 38 12 38 28C38 44 4 44 4 28Z";
const NOSE_PATH = "M0-8C9-8 14-6 14-2C14 3 5 9 0 9C-5 9-14 3-14-2C-14-6-9-8 0-8Z";
const LIPS_PATH = "M0 8V15M-19 16C-16 25-3 25 0 15C3 25 16 25 19 16";
const MOUTH_PATH = "M-12 23Q-3 23 0 16Q3 23 12 23C12 45-12 45-12 23Z";
const TONGUE_PATH = "M-7 32Q0 26 7 32Q5 37.5 0 37.5Q-5 37.5-7 32Z";

/** Eyes, cheeks, a nose and a smile, in the coordinates of a head. */
export function AnimalFace({ eye, nose, hasClosedEyes, fur, colors }: AnimalFaceProps): ReactNode {
  const leftEye = { x: -eye.x, y: eye.y };
  const eyesPath = repeatPath(hasClosedEyes ? CLOSED_EYE_PATH : OPEN_EYE_PATH, [leftEye, eye]);
  const cheeksPath = repeatPath(CHEEK_PATH, [{ ...leftEye, isMirrored: true }, eye]);
  const glints = hasClosedEyes ? [nose] : [nose, leftEye, eye];
  return (
    <>
      <Path d={eyesPath + repeatPath(NOSE_PATH + MOUTH_PATH, [nose])} fill={colors.black} />
      <Path d={cheeksPath + repeatPath(TONGUE_PATH, [nose])} fill={fur.blush} />
      <RoundStroke d={repeatPath(LIPS_PATH, [nose])} stroke={colors.black} strokeWidth={3.4} />
      <Path d={repeatPath(buildCirclePath(-2.5, -3.5, 2.75), glints)} fill={colors.white} />
    </>
  );
}
