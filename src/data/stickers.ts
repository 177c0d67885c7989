import { getCatalogEntry } from "./getCatalogEntry";
import type { Sticker, StickerGroup } from "../types/catalog";

export const stickerGroups: readonly StickerGroup[] = [
  { id: "party", name: "Party" },
  { id: "flowers", name: "Flowers" },
  { id: "love", name: "Love" },
  { id: "sky", name: "Sky" },
  { id: "treats", name: "Treats" },
  { id: "friends", name: "Friends" }
];

export const stickers: readonly Sticker[] = [
  { id: "balloon", name: "Balloon", groupId: "party" },
  { id: "balloon-bunch", name: "Balloon bunch", groupId: "party" },
  { id: "party-hat", name: "Party hat", groupId: "party" },
  { id: "gift", name: "Gift", groupId: "party" },
  { id: "party-popper", name: "Party popper", groupId: "party" },
  { id: "crown", name: "Crown", groupId: "party" },
  { id: "mirror-ball", name: "Mirror ball", groupId: "party" },
  { id: "cheers", name: "Cheers", groupId: "party" },
  { id: "peony", name: "Peony", groupId: "flowers" },
  { id: "sunflower", name: "Sunflower", groupId: "flowers" },
  { id: "tulips", name: "Tulips", groupId: "flowers" },
  { id: "daisy", name: "Daisy", groupId: "flowers" },
  { id: "rose", name: "Rose", groupId: "flowers" },
  { id: "poppy", name: "Poppy", groupId: "flowers" },
  { id: "bouquet", name: "Bouquet", groupId: "flowers" },
  { id: "wreath", name: "Wreath", groupId: "flowers" },
  { id: "heart", name: "Heart", groupId: "love" },
  { id: "love-letter", name: "Love letter", groupId: "love" },
  { id: "cupids-arrow", name: "Cupid’s arrow", groupId: "love" },
  { id: "ring", name: "Ring", groupId: "love" },
  { id: "bow", name: "Bow", groupId: "love" },
  { id: "heart-lock", name: "Heart lock", groupId: "love" },
  { id: "kiss", name: "Kiss", groupId: "love" },
  { id: "heart-jar", name: "Jar of hearts", groupId: "love" },
  { id: "sparkle", name: "Sparkle", groupId: "sky" },
  { id: "sun", name: "Sun", groupId: "sky" },
  { id: "moon", name: "Moon", groupId: "sky" },
  { id: "rainbow", name: "Rainbow", groupId: "sky" },
  { id: "cloud", name: "Cloud", groupId: "sky" },
  { id: "shooting-star", name: "Shooting star", groupId: "sky" },
  { id: "hot-air-balloon", name: "Hot-air balloon", groupId: "sky" },
  { id: "umbrella", name: "Umbrella", groupId: "sky" },
  { id: "cake", name: "Cake", groupId: "treats" },
  { id: "cupcake", name: "Cupcake", groupId: "treats" },
  { id: "ice-cream", name: "Ice cream", groupId: "treats" },
  { id: "donut", name: "Donut", groupId: "treats" },
  { id: "macarons", name: "Macarons", groupId: "treats" },
  { id: "strawberry", name: "Strawberry", groupId: "treats" },
  { id: "lemon", name: "Lemon", groupId: "treats" },
  { id: "teacup", name: "Teacup", groupId: "treats" },
  { id: "bear", name: "Bear", groupId: "friends" },
  { id: "bunny", name: "Bunny", groupId: "friends" },
  { id: "fox", name: "Fox", groupId: "friends" },
  { id: "cat", name: "Cat", groupId: "friends" },
  { id: "owl", name: "Owl", groupId: "friends" },
  { id: "whale", name: "Whale", groupId: "friends" },
  { id: "bee", name: "Bee", groupId: "friends" },
  { id: "butterfly", name: "Butterfly", groupId: "friends" }
];

export function getSticker(id: string): Sticker {
  return getCatalogEntry(stickers, id, "Sticker");
}
