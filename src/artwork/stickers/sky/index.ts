import type { ComponentType } from "react";

import { CloudSticker } from "./CloudSticker";
import { HotAirBalloonSticker } from "./HotAirBalloonSticker";
import { MoonSticker } from "./MoonSticker";
import { RainbowSticker } from "./RainbowSticker";
import { ShootingStarSticker } from "./ShootingStarSticker";
import { SparkleSticker } from "./SparkleSticker";
import { SunSticker } from "./SunSticker";
import { UmbrellaSticker } from "./UmbrellaSticker";
import type { StickerArtProps } from "../../../types/artwork";

export const skyStickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  sparkle: SparkleSticker,
  sun: SunSticker,
  moon: MoonSticker,
  rainbow: RainbowSticker,
  cloud: CloudSticker,
  "shooting-star": ShootingStarSticker,
  "hot-air-balloon": HotAirBalloonSticker,
  umbrella: UmbrellaSticker
};
