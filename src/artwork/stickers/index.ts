import type { ComponentType } from "react";

import { HeartSticker } from "./HeartSticker";
import { SparkleSticker } from "./SparkleSticker";
import type { StickerArtProps } from "../../types/artwork";

export const stickerArtById: Record<string, ComponentType<StickerArtProps>> = {
  heart: HeartSticker,
  sparkle: SparkleSticker
};
