import type { ComponentType } from "react";

import { BouquetSticker } from "./BouquetSticker";
import { DaisySticker } from "./DaisySticker";
import { PeonySticker } from "./PeonySticker";
import { PoppySticker } from "./PoppySticker";
import { RoseSticker } from "./RoseSticker";
import { SunflowerSticker } from "./SunflowerSticker";
import { TulipsSticker } from "./TulipsSticker";
import { WreathSticker } from "./WreathSticker";
import type { StickerArtProps } from "../../../types/artwork";

export const flowersStickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  peony: PeonySticker,
  sunflower: SunflowerSticker,
  tulips: TulipsSticker,
  daisy: DaisySticker,
  rose: RoseSticker,
  poppy: PoppySticker,
  bouquet: BouquetSticker,
  wreath: WreathSticker
};
