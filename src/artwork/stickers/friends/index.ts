import type { ComponentType } from "react";

import { BeeSticker } from "./BeeSticker";
import { ButterflySticker } from "./ButterflySticker";
import { OwlSticker } from "./OwlSticker";
import { WhaleSticker } from "./WhaleSticker";
import type { StickerArtProps } from "../../../types/artwork";

export const friendsStickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  owl: OwlSticker,
  whale: WhaleSticker,
  bee: BeeSticker,
  butterfly: ButterflySticker
};
