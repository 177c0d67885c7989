import { getCatalogEntry } from "./getCatalogEntry";
import type { Sticker, StickerGroup } from "../types/catalog";

export const stickerGroups: readonly StickerGroup[] = [
  { id: "love", name: "Love" },
  { id: "sky", name: "Sky" }
];

export const stickers: readonly Sticker[] = [
  { id: "heart", name: "Heart", groupId: "love" },
  { id: "sparkle", name: "Sparkle", groupId: "sky" }
];

export function getSticker(id: string): Sticker {
  return getCatalogEntry(stickers, id, "Sticker");
}
