import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { Tulip } from "../../motifs/botanical/Tulip";
import { RoundStroke } from "../../motifs/RoundStroke";

const STEMS_PATH = "M-24-8Q-6 40-2 93M34 8Q12 50 4 93";
const LEAVES_PATH =
  "M-2 95C-48 84-62 46-82 12C-38 20-8 48-2 95ZM4 95C14 56 46 36 84 32C64 58 50 88 4 95Z";
const LEAF_FOLDS_PATH =
  "M-2 95C-22 58-48 34-82 12C-38 20-8 48-2 95ZM4 95C14 56 46 36 84 32C52 46 24 66 4 95Z";

export function TulipsSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <RoundStroke d={STEMS_PATH} stroke={colors.foliage.dark} strokeWidth={6} />
      <Path d={LEAVES_PATH} fill={colors.foliage.base} />
      <Path d={LEAF_FOLDS_PATH} fill={colors.foliage.light} />
      <Tulip placement={{ x: 33, y: 12, scale: 0.54, rotation: 22 }} ramp={colors.gold} />
      <Tulip placement={{ x: -23, y: -2, scale: 0.6, rotation: -14 }} ramp={colors.petal} />
    </>
  );
}
