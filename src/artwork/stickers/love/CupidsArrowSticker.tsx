import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { StitchedHeart } from "../../motifs/ornaments/StitchedHeart";
import { RoundStroke } from "../../motifs/RoundStroke";

const SHAFT_PATH = "M0 0H94";
const ARROWHEAD_PATH = "M118 0L84-18L91 0L84 18Z";
const ARROWHEAD_SHADE_PATH = "M118 0H91L84 18Z";
const FLETCHING_PATH = "M-66 0L-80-17H-106L-96 0L-106 17H-80Z";
const FLETCHING_BARBS_PATH = "M-88-13L-77 0L-88 13M-97-13L-87 0L-97 13";
const ENTRY_PATH = "M-14-9Q-7 0-14 9";
const NEAR_SHAFT_PATH = "M-100 0H-15";

export function CupidsArrowSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <G transform="rotate(-36)">
        <RoundStroke d={SHAFT_PATH} stroke={colors.amber.dark} strokeWidth={6} />
        <Path d={ARROWHEAD_PATH} fill={colors.amber.base} />
        <Path d={ARROWHEAD_SHADE_PATH} fill={colors.amber.dark} />
      </G>
      <StitchedHeart placement={{ x: 0, y: 6, scale: 0.72, rotation: 10 }} ramp={colors.red} />
      <G transform="rotate(-36)">
        <Path d={FLETCHING_PATH} fill={colors.foliage.base} />
        <RoundStroke d={FLETCHING_BARBS_PATH} stroke={colors.foliage.pale} strokeWidth={2.5} />
        <RoundStroke d={ENTRY_PATH} stroke={colors.red.deep} strokeWidth={5} />
        <RoundStroke d={NEAR_SHAFT_PATH} stroke={colors.amber.base} strokeWidth={6} />
      </G>
    </>
  );
}
