import type { ComponentType } from "react";

import { flowersStickerArtById } from "./flowers";
import { friendsStickerArtById } from "./friends";
import { loveStickerArtById } from "./love";
import { partyStickerArtById } from "./party";
import { skyStickerArtById } from "./sky";
import { treatsStickerArtById } from "./treats";
import type { StickerArtProps } from "../../types/artwork";

export const stickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  ...partyStickerArtById,
  ...flowersStickerArtById,
  ...loveStickerArtById,
  ...skyStickerArtById,
  ...treatsStickerArtById,
  ...friendsStickerArtById
};
