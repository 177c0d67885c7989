import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { SmilingSun } from "../../motifs/sky/SmilingSun";

export function SunSticker({ colors }: StickerArtProps): ReactNode {
  return <SmilingSun placement={{ x: 0, y: 0, scale: 0.66 }} colors={colors} />;
}
