import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { createLightRamp } from "../../derivedRamps";
import { Blossoms } from "../../motifs/botanical/Blossoms";
import { Rose } from "../../motifs/botanical/Rose";
import { Sprigs } from "../../motifs/botanical/Sprigs";
import { Bow } from "../../motifs/ornaments/Bow";

const BACK_PAPER_PATH = "M0 66L-70-10L0-40L70-10Z";
const RIGHT_PAPER_PATH = "M70-10L12 62L28 92Q10 98-4 94L-26 28Q20 16 70-10Z";
const LEFT_PAPER_PATH = "M-70-10Q-14 8 30 39L12 62L6 96Q-12 98-28 90L-12 62Z";

const SPRIG_PLACEMENTS = [
  { x: -14, y: 10, scale: 0.52, rotation: -46 },
  { x: 12, y: 10, scale: 0.52, rotation: 38 },
  { x: -2, y: 0, scale: 0.47, rotation: -6 }
];
const BLOSSOM_PLACEMENTS = [
  { x: -42, y: -28, scale: 0.27 },
  { x: 26, y: -60, scale: 0.25, rotation: 20 }
];
const LIGHT_BLOSSOM_PLACEMENTS = [
  { x: -22, y: -62, scale: 0.24 },
  { x: 44, y: -24, scale: 0.26, rotation: 30 }
];

export function BouquetSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Path d={BACK_PAPER_PATH} fill={colors.gold.dark} />
      <Sprigs placements={SPRIG_PLACEMENTS} ramp={colors.foliage} />
      <Blossoms placements={BLOSSOM_PLACEMENTS} ramp={colors.gold} colors={colors} />
      <Blossoms
        placements={LIGHT_BLOSSOM_PLACEMENTS}
        ramp={createLightRamp(colors.petal)}
        colors={colors}
      />
      <Rose placement={{ x: 0, y: -20, scale: 0.36 }} ramp={colors.petal} />
      <Path d={RIGHT_PAPER_PATH} fill={colors.gold.base} />
      <Path d={LEFT_PAPER_PATH} fill={colors.gold.light} />
      <Bow placement={{ x: 0, y: 62, scale: 0.54 }} ramp={colors.petal} />
    </>
  );
}
