import { WildflowersBackdrop } from "./WildflowersBackdrop";
import { WildflowersPhotoOverlay } from "./WildflowersPhotoOverlay";
import type { BackgroundArt } from "../../../types/artwork";

export const thankYouBackgrounds: Record<string, BackgroundArt> = {
  wildflowers: { Backdrop: WildflowersBackdrop, PhotoOverlay: WildflowersPhotoOverlay }
};
