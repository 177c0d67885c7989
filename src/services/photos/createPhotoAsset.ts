import type { PhotoAsset } from "../../types/card";
import type { Size } from "../../types/geometry";

export function createPhotoAsset(id: string, { width, height }: Size, now: Date): PhotoAsset {
  return {
    id,
    localPath: `photos/${id}.jpg`,
    width,
    height,
    mime: "image/jpeg",
    createdAt: now.toISOString()
  };
}
