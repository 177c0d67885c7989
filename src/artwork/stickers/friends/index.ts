import type { ComponentType } from "react";

import { BearSticker } from "./BearSticker";
import { BeeSticker } from "./BeeSticker";
import { BunnySticker } from "./BunnySticker";
import { ButterflySticker } from "./ButterflySticker";
import { CatSticker } from "./CatSticker";
import { FoxSticker } from "./FoxSticker";
import { OwlSticker } from "./OwlSticker";
import { WhaleSticker } from "./WhaleSticker";
import type { StickerArtProps } from "../../../types/artwork";

export const friendsStickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  bear: BearSticker,
  bunny: BunnySticker,
  fox: FoxSticker,
  cat: CatSticker,
  owl: OwlSticker,
  whale: WhaleSticker,
  bee: BeeSticker,
  butterfly: ButterflySticker
};
