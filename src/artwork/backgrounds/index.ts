import { birthdayBackgrounds } from "./birthday";
import { congratulationsBackgrounds } from "./congratulations";
import { everydayBackgrounds } from "./everyday";
import { invitationBackgrounds } from "./invitation";
import { thankYouBackgrounds } from "./thankYou";
import type { BackgroundArt } from "../../types/artwork";

export const backgroundArtByDesignId: Record<string, BackgroundArt> = {
  ...birthdayBackgrounds,
  ...thankYouBackgrounds,
  ...congratulationsBackgrounds,
  ...invitationBackgrounds,
  ...everydayBackgrounds
};
