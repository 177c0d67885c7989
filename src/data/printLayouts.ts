import type { PrintLayoutKey } from "../types/print";

type PrintLayout = { key: PrintLayoutKey; name: string; cardsPerSheet: number };

export const PRINT_LAYOUTS: Record<PrintLayoutKey, PrintLayout> = {
  cardOnly: { key: "cardOnly", name: "Card only", cardsPerSheet: 1 },
  onePerSheet: { key: "onePerSheet", name: "1 per sheet", cardsPerSheet: 1 },
  twoPerSheet: { key: "twoPerSheet", name: "2 per sheet", cardsPerSheet: 2 },
  fourPerSheet: { key: "fourPerSheet", name: "4 per sheet", cardsPerSheet: 4 },
  folded: { key: "folded", name: "Folded card", cardsPerSheet: 1 }
};

/** ISO 3166 codes of the regions whose usual paper is US Letter. */
export const LETTER_PAPER_REGIONS: readonly string[] =
  "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export const PRINT_MARK_COLOR = "#6B6B6B";
