import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { Cloud } from "../../motifs/sky/Cloud";
import { buildArchPath } from "../../paths/shapes";

const OUTER_BAND_PATH = buildArchPath({ x: 0, y: 8 }, 79, 36);
const MIDDLE_BAND_PATH = buildArchPath({ x: 0, y: 8 }, 61, 36);
const INNER_BAND_PATH = buildArchPath({ x: 0, y: 8 }, 43, 36);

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
      <Cloud
        placement={{ x: -50, y: 50, scale: 0.46 }}
        shape="round"
        ramp={colors.foliage}
        colors={colors}
      />
      <Cloud
        placement={{ x: 50, y: 50, scale: 0.46, isMirrored: true }}
        shape="round"
        ramp={colors.foliage}
        colors={colors}
      />
    </>
  );
}
