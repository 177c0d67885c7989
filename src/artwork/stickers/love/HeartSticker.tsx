import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { StitchedHeart } from "../../motifs/ornaments/StitchedHeart";

export function HeartSticker({ colors }: StickerArtProps): ReactNode {
  return <StitchedHeart placement={{ x: 0, y: 0 }} ramp={colors.petal} />;
}
