import type { ComponentType } from "react";

import { CakeSticker } from "./CakeSticker";
import { CupcakeSticker } from "./CupcakeSticker";
import { DonutSticker } from "./DonutSticker";
import { IceCreamSticker } from "./IceCreamSticker";
import { LemonSticker } from "./LemonSticker";
import { MacaronsSticker } from "./MacaronsSticker";
import { StrawberrySticker } from "./StrawberrySticker";
import { TeacupSticker } from "./TeacupSticker";
import type { StickerArtProps } from "../../../types/artwork";

export const treatsStickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  cake: CakeSticker,
  cupcake: CupcakeSticker,
  "ice-cream": IceCreamSticker,
  donut: DonutSticker,
  macarons: MacaronsSticker,
  strawberry: StrawberrySticker,
  lemon: LemonSticker,
  teacup: TeacupSticker
};
