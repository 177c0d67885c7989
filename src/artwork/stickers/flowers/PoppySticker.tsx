import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { Ferns } from "../../motifs/botanical/Ferns";
import { Poppy } from "../../motifs/botanical/Poppy";
import { RoundStroke } from "../../motifs/RoundStroke";

const STEMS_PATH = "M-16 10Q6 50 6 93M6 90C20 50 50 30 60-4C66-24 84-20 83-2";
const BUD_PATH = "M83-6C98-2 98 26 82 32C66 24 68-2 83-6Z";
const BUD_OPENING_PATH = "M83 6Q91 22 82 32Q74 22 83 6Z";

const FERN_PLACEMENTS = [
  { x: 4, y: 92, scale: 0.45, rotation: -68 },
  { x: 8, y: 92, scale: 0.42, rotation: 62 }
];

export function PoppySticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <RoundStroke d={STEMS_PATH} stroke={colors.foliage.dark} strokeWidth={5} />
      <Ferns placements={FERN_PLACEMENTS} color={colors.foliage.base} />
      <Path d={BUD_PATH} fill={colors.foliage.base} />
      <Path d={BUD_OPENING_PATH} fill={colors.red.light} />
      <Poppy
        placement={{ x: -20, y: -25, scale: 0.71, rotation: -12 }}
        ramp={colors.red}
        colors={colors}
      />
    </>
  );
}
