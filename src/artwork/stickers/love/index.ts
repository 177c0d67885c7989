import type { ComponentType } from "react";

import { BowSticker } from "./BowSticker";
import { CupidsArrowSticker } from "./CupidsArrowSticker";
import { HeartJarSticker } from "./HeartJarSticker";
import { HeartLockSticker } from "./HeartLockSticker";
import { HeartSticker } from "./HeartSticker";
import { KissSticker } from "./KissSticker";
import { LoveLetterSticker } from "./LoveLetterSticker";
import { RingSticker } from "./RingSticker";
import type { StickerArtProps } from "../../../types/artwork";

export const loveStickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  heart: HeartSticker,
  "love-letter": LoveLetterSticker,
  "cupids-arrow": CupidsArrowSticker,
  ring: RingSticker,
  bow: BowSticker,
  "heart-lock": HeartLockSticker,
  kiss: KissSticker,
  "heart-jar": HeartJarSticker
};
