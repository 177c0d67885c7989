import type { ReactNode } from "react";
import { Circle } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RabbitHead } from "../../motifs/animals/RabbitHead";
import { Blossoms } from "../../motifs/botanical/Blossoms";

const BLOSSOM_PLACEMENTS = [
  { x: -40, y: -6, scale: 0.2 },
  { x: -14, y: -12, scale: 0.14, rotation: 30 }
];

export function BunnySticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Circle cy={18} r={78} fill={colors.petal.light} />
      <RabbitHead placement={{ x: -2, y: 30, scale: 0.54 }} colors={colors} />
      <Blossoms placements={BLOSSOM_PLACEMENTS} ramp={colors.gold} colors={colors} />
    </>
  );
}
