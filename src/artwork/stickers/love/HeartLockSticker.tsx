import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { StitchedHeart } from "../../motifs/ornaments/StitchedHeart";
import { RoundStroke } from "../../motifs/RoundStroke";
import { HEART_PATH } from "../../paths/shapes";

const SHACKLE_PATH = "M-34-14V-52A34 34 0 0 1 34-52V-14";
const SHACKLE_HIGHLIGHT_PATH = "M-35-52A35 35 0 0 1 -8-86";
const KEYHOLE_PATH = "M-3.5 36A8 8 0 1 1 3.5 36L6 50H-6Z";
const KEY_SHAFT_PATH = "M0-16V54M0 50H14M0 38H11";
const KEY_COLLAR_PATH = "M-6-6H6";

export function HeartLockSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <G transform="translate(-22 0) rotate(-8)">
        <RoundStroke d={SHACKLE_PATH} stroke={colors.amber.base} strokeWidth={15} />
        <RoundStroke d={SHACKLE_HIGHLIGHT_PATH} stroke={colors.amber.pale} strokeWidth={4} />
        <StitchedHeart placement={{ x: 0, y: 26, scale: 0.76 }} ramp={colors.red} />
        <Ellipse cy={36} rx={19} ry={23} fill={colors.amber.base} />
        <Path d={KEYHOLE_PATH} fill={colors.black} />
      </G>
      <G transform="translate(72 36) rotate(16)">
        <RoundStroke
          d={HEART_PATH}
          stroke={colors.amber.base}
          strokeWidth={3.6}
          transform="translate(0 -30) scale(1.4)"
        />
        <RoundStroke d={KEY_SHAFT_PATH} stroke={colors.amber.base} strokeWidth={7} />
        <RoundStroke d={KEY_COLLAR_PATH} stroke={colors.amber.dark} strokeWidth={5} />
      </G>
    </>
  );
}
