import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { StitchedHeart } from "../../motifs/ornaments/StitchedHeart";
import { ORIGIN } from "../../paths/placement";

export function HeartSticker({ colors }: StickerArtProps): ReactNode {
  return <StitchedHeart placement={ORIGIN} ramp={colors.red} />;
}
