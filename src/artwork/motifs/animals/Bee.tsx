import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type BeeProps = { placement: Placement; colors: ArtColors };

const BACK_WING_PATH = "M6-24C-6-56 4-90 26-88C50-84 40-46 6-24Z";
const FRONT_WING_PATH = "M6-18C-36-26-66-62-46-82C-22-98 8-62 6-18Z";
const BODY_PATH =
  "M-92 24L-74 12C-64-18-30-32 6-30C46-30 78-16 78 14C78 44 44 60 2 60C-34 60-64 50-74 30Z";
const STRIPES_PATH =
  "M-60-10Q-52-17-42-22C-52 4-50 32-40 55Q-52 51-60 45C-66 28-66 8-60-10ZM-22-28Q-12-30-2-30C-12 0-10 32 0 60Q-10 60-20 59C-30 32-32 0-22-28ZM16-30Q26-29 34-27C26 0 26 30 36 56Q28 58 18 59C8 30 8 0 16-30Z";
const ANTENNAE_PATH = "M56-18Q58-42 70-48M66-10Q76-30 90-30";

/** A bee flying right, 180 wide and 150 tall, centered on the origin. */
export function Bee({ placement, colors }: BeeProps): ReactNode {
  const stripeColor = colors.isDark ? mixColors(colors.black, colors.gold.deep, 0.4) : colors.black;
  return (
    <G transform={formatTransform(placement)}>
      <Path d={BACK_WING_PATH} fill={colors.foliage.light} />
      <RoundStroke d={ANTENNAE_PATH} stroke={colors.line} strokeWidth={5} />
      <Path d={BODY_PATH} fill={colors.gold.base} />
      <Path d={STRIPES_PATH + buildCirclePath(57, 8, 6)} fill={stripeColor} />
      <Path d={FRONT_WING_PATH} fill={colors.foliage.pale} />
    </G>
  );
}
