import type { ComponentType } from "react";

import { CupcakeSticker } from "./CupcakeSticker";
import { DonutSticker } from "./DonutSticker";
import { IceCreamSticker } from "./IceCreamSticker";
import { MacaronsSticker } from "./MacaronsSticker";
import type { StickerArtProps } from "../../../types/artwork";

export const treatsStickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  cupcake: CupcakeSticker,
  "ice-cream": IceCreamSticker,
  donut: DonutSticker,
  macarons: MacaronsSticker
};
