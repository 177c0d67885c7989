import type { ReactNode } from "react";
import { Circle } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { CatHead } from "../../motifs/animals/CatHead";
import { RoundStroke } from "../../motifs/RoundStroke";

const COLLAR_PATH = "M-44 50Q0 82 44 50";
const BELL_SLOT_PATH = "M-11 79H11M0 85V93";

export function CatSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <RoundStroke d={COLLAR_PATH} stroke={colors.petal.base} strokeWidth={13} />
      <CatHead placement={{ x: 0, y: -4, scale: 0.74 }} colors={colors} />
      <Circle cy={81} r={14} fill={colors.amber.base} />
      <RoundStroke d={BELL_SLOT_PATH} stroke={colors.amber.deep} strokeWidth={3} />
    </>
  );
}
