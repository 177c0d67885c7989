import type { ReactNode } from "react";
import { G } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { createLightRamp } from "../../derivedRamps";
import { BirthdayCandles } from "../../motifs/table/BirthdayCandles";
import { CakeStand } from "../../motifs/table/CakeStand";
import { CakeTier } from "../../motifs/table/CakeTier";
import { DripIcing } from "../../motifs/table/DripIcing";

const RIM = { y: -290, radius: 208 };

const CANDLE_PLACEMENTS = [
  { x: -104, y: -286, scale: 1.55, rotation: -4 },
  { x: 0, y: -280, scale: 1.75 },
  { x: 104, y: -286, scale: 1.55, rotation: 4 }
];

export function CakeSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <G transform="translate(0 92) scale(0.355)">
      <CakeStand ramp={colors.foliage} />
      <CakeTier rim={RIM} height={166} ramp={colors.red} colors={colors}>
        <DripIcing rim={RIM} maxLength={84} ramp={createLightRamp(colors.amber)} />
      </CakeTier>
      <BirthdayCandles placements={CANDLE_PLACEMENTS} ramp={colors.foliage} colors={colors} />
    </G>
  );
}
