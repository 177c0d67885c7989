import type { MessageTone, Occasion } from "../../types/catalog";
import { designs } from "../designs";
import { getCatalogEntry } from "../getCatalogEntry";
import { birthdayOccasion } from "./birthday";
import { congratulationsOccasion } from "./congratulations";
import { everydayOccasion } from "./everyday";
import { getWellOccasion } from "./getWell";
import { invitationOccasion } from "./invitation";
import { newBabyOccasion } from "./newBaby";
import { newHomeOccasion } from "./newHome";
import { sympathyOccasion } from "./sympathy";
import { thankYouOccasion } from "./thankYou";
import { weddingOccasion } from "./wedding";

export const occasions: readonly Occasion[] = [
  birthdayOccasion,
  thankYouOccasion,
  congratulationsOccasion,
  invitationOccasion,
  everydayOccasion,
  newBabyOccasion,
  newHomeOccasion,
  weddingOccasion,
  getWellOccasion,
  sympathyOccasion
];

const MESSAGE_TONES: readonly MessageTone[] = ["warm", "playful", "short"];

/** Designs whose subject is narrower than their category. */
const OCCASION_IDS_BY_DESIGN_ID: Record<string, string> = {
  "moon-mobile": "newBaby",
  "new-home": "newHome",
  "shared-umbrella": "getWell"
};

export function getOccasion(id: string): Occasion {
  return getCatalogEntry(occasions, id, "Occasion");
}

/** Every design category is also the id of an occasion. */
export function getDefaultOccasion(designId: string | null): Occasion {
  const design = designs.find(({ id }) => id === designId);
  return getOccasion(
    design ? (OCCASION_IDS_BY_DESIGN_ID[design.id] ?? design.category) : "everyday"
  );
}

export function listTones(occasion: Occasion): MessageTone[] {
  return MESSAGE_TONES.filter((tone) => occasion.messages[tone].length > 0);
}
