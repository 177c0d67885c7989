import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { Bee } from "../../motifs/animals/Bee";
import { ORIGIN } from "../../paths/placement";

export function BeeSticker({ colors }: StickerArtProps): ReactNode {
  return <Bee placement={ORIGIN} colors={colors} />;
}
