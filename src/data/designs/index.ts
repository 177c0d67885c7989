import type { Design, Template } from "../../types/catalog";
import { getCatalogEntry } from "../getCatalogEntry";
import { birthdayDesigns } from "./birthday";
import { blankTemplate } from "./blankTemplate";
import { congratulationsDesigns } from "./congratulations";
import { everydayDesigns } from "./everyday";
import { invitationDesigns } from "./invitation";
import { thankYouDesigns } from "./thankYou";

export const designs: readonly Design[] = [
  ...birthdayDesigns,
  ...thankYouDesigns,
  ...congratulationsDesigns,
  ...invitationDesigns,
  ...everydayDesigns
];

/** Returns the design with `designId`, or the blank template for `null`. */
export function getTemplate(designId: string | null): Template {
  return designId === null ? blankTemplate : getCatalogEntry(designs, designId, "Design");
}
