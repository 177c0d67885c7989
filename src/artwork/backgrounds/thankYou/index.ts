import { LemonBranchesBackdrop } from "./LemonBranchesBackdrop";
import { LemonBranchesPhotoOverlay } from "./LemonBranchesPhotoOverlay";
import { WildflowersBackdrop } from "./WildflowersBackdrop";
import { WildflowersPhotoOverlay } from "./WildflowersPhotoOverlay";
import type { BackgroundArt } from "../../../types/artwork";

export const thankYouBackgrounds: Record<string, BackgroundArt> = {
  wildflowers: { Backdrop: WildflowersBackdrop, PhotoOverlay: WildflowersPhotoOverlay },
  "lemon-branches": { Backdrop: LemonBranchesBackdrop, PhotoOverlay: LemonBranchesPhotoOverlay }
};
