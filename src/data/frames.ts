import type { Frame } from "../types/catalog";

export const frames: readonly Frame[] = [
  { id: "double-line", name: "Double line" },
  { id: "lace", name: "Lace" },
  { id: "vine", name: "Vine" },
  { id: "ribbon", name: "Ribbon" },
  { id: "art-deco", name: "Art deco" },
  { id: "postage-stamp", name: "Stamp" },
  { id: "airmail", name: "Airmail" },
  { id: "stitched", name: "Stitched" }
];
