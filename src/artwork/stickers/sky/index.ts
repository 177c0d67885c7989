import type { ComponentType } from "react";

import { HotAirBalloonSticker } from "./HotAirBalloonSticker";
import { ShootingStarSticker } from "./ShootingStarSticker";
import { SparkleSticker } from "./SparkleSticker";
import type { StickerArtProps } from "../../../types/artwork";

export const skyStickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  sparkle: SparkleSticker,
  "shooting-star": ShootingStarSticker,
  "hot-air-balloon": HotAirBalloonSticker
};
