import { getCatalogEntry } from "./getCatalogEntry";
import type { TypeStyle } from "../types/catalog";

export const typeStyles: readonly TypeStyle[] = [
  {
    id: "classic",
    name: "Classic",
    headingFont: "PlayfairDisplay-Bold",
    recipientFont: "PlayfairDisplay-Bold",
    bodyFont: "Lora-Regular",
    headingScale: 1,
    headingLineHeight: 1.1
  },
  {
    id: "flowing",
    name: "Flowing",
    headingFont: "GreatVibes-Regular",
    recipientFont: "Lora-Regular",
    bodyFont: "Lora-Italic",
    headingScale: 1.36,
    headingLineHeight: 1
  },
  {
    id: "playful",
    name: "Playful",
    headingFont: "Nunito-Black",
    recipientFont: "Nunito-Black",
    bodyFont: "Nunito-SemiBold",
    headingScale: 1,
    headingLineHeight: 1.08
  }
];

export function getTypeStyle(id: string): TypeStyle {
  return getCatalogEntry(typeStyles, id, "TypeStyle");
}
