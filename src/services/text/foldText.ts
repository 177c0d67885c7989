import { deburr } from "es-toolkit/string";

/** Removes the differences that search ignores: case, accents and the shape of apostrophes. */
export function foldText(text: string): string {
  return deburr(text.toLowerCase().normalize("NFKD")).replace(/[‘’]/g, "'");
}
