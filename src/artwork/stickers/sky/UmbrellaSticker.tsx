import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { Raindrops } from "../../motifs/sky/Raindrops";
import { Umbrella } from "../../motifs/sky/Umbrella";

const RAINDROP_PLACEMENTS = [
  { x: -72, y: -76, scale: 0.9 },
  { x: 56, y: -78, scale: 0.9 },
  { x: 84, y: -50, scale: 0.8 },
  { x: -76, y: 28 },
  { x: -56, y: 66, scale: 0.9 },
  { x: 72, y: 52 },
  { x: 38, y: 74, scale: 0.8 }
];

export function UmbrellaSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Umbrella
        placement={{ x: 0, y: -8, scale: 0.95, rotation: 12 }}
        ramp={colors.petal}
        colors={colors}
      />
      <Raindrops placements={RAINDROP_PLACEMENTS} ramp={colors.foliage} />
    </>
  );
}
