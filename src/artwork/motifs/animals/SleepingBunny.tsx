import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { SPARKLE_PATH } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";
import { SleepingFace } from "../sky/SleepingFace";

type SleepingBunnyProps = { placement: Placement; blanketRamp: ColorRamp; colors: ArtColors };

const HEAD_PLACEMENT: Placement = { x: -98, y: 62, rotation: 14 };
const HEAD_PATH = "M0-56C38-56 60-28 66 6C72 42 38 58 0 58C-38 58-72 42-66 6C-60-28-38-56 0-56Z";
const EARS_PATH =
  "M-32-44C-56-84-50-152-20-164C8-148 10-88-4-50ZM12-52C14-92 46-142 84-140C94-108 66-62 38-40Z";
const INNER_EARS_PATH =
  "M-20-58C-36-88-34-128-20-144C-8-126-6-88-14-58ZM26-56C32-86 50-116 73-125C74-102 52-72 31-53Z";
const NOSE_PATH = "M-7 12Q0 8 7 12Q5 20 0 20Q-5 20-7 12Z";
const BLANKET_PATH =
  "M-170 130C-90 140-40 110-22 56C24 38 66 54 88 82C118 72 146 98 140 138L60 210H-110Z";
const BLANKET_SHADE_PATH = "M-80 166C0 186 96 166 128 96Q144 114 140 138L60 210H-110Z";
const BLANKET_HEM_PATH = "M-164 130C-90 142-40 112-22 62";
const PAWS_PATH =
  "M-112 118C-96 110-82 120-82 136C-84 154-114 154-116 136ZM-56 96C-44 84-26 90-20 104C-16 122-42 130-52 114Z";
const BLANKET_STARS: readonly Placement[] = [
  { x: 18, y: 76 },
  { x: 62, y: 96 },
  { x: 22, y: 124 },
  { x: -30, y: 152 },
  { x: 66, y: 142 },
  { x: 106, y: 106 },
  { x: 16, y: 164 }
];

/** A bunny under a blanket, lying in the bottom of a circle of radius 200 about the origin. */
export function SleepingBunny({ placement, blanketRamp, colors }: SleepingBunnyProps): ReactNode {
  const { white, red } = colors;
  return (
    <G transform={formatTransform(placement)}>
      <G transform={formatTransform(HEAD_PLACEMENT)}>
        <Path d={EARS_PATH} fill={mixColors(white, blanketRamp.pale, 0.25)} />
        <Path d={HEAD_PATH} fill={white} />
        <Path d={INNER_EARS_PATH + NOSE_PATH} fill={red.light} />
        <SleepingFace placement={{ x: 0, y: 10 }} lineColor={colors.black} cheekColor={red.pale} />
      </G>
      <Path d={BLANKET_PATH} fill={blanketRamp.base} />
      <Path d={BLANKET_SHADE_PATH} fill={blanketRamp.dark} />
      <Path d={repeatPath(SPARKLE_PATH, BLANKET_STARS)} fill={blanketRamp.pale} />
      <RoundStroke d={BLANKET_HEM_PATH} stroke={blanketRamp.light} strokeWidth={24} />
      <Path d={PAWS_PATH} fill={white} />
    </G>
  );
}
