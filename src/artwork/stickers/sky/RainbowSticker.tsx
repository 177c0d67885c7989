import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { Cloud } from "../../motifs/sky/Cloud";

const OUTER_BAND_PATH = "M-79 44V8A79 79 0 0 1 79 8V44";
const MIDDLE_BAND_PATH = "M-61 44V8A61 61 0 0 1 61 8V44";
const INNER_BAND_PATH = "M-43 44V8A43 43 0 0 1 43 8V44";

export function RainbowSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <G fill="none" strokeWidth={18.5}>
        <Path d={OUTER_BAND_PATH} stroke={colors.petal.base} />
        <Path d={MIDDLE_BAND_PATH} stroke={colors.gold.base} />
        <Path d={INNER_BAND_PATH} stroke={colors.foliage.base} />
      </G>
      <RoundStroke
        d={OUTER_BAND_PATH}
        stroke={colors.petal.pale}
        strokeWidth={3}
        strokeDasharray="7 9"
      />
      <RoundStroke
        d={MIDDLE_BAND_PATH}
        stroke={colors.white}
        strokeWidth={5.5}
        strokeDasharray="0.1 14"
      />
      <Cloud placement={{ x: -50, y: 50, scale: 0.46 }} ramp={colors.foliage} colors={colors} />
      <Cloud
        placement={{ x: 50, y: 50, scale: 0.46, isMirrored: true }}
        ramp={colors.foliage}
        colors={colors}
      />
    </>
  );
}
