import { GoldRimPhotoOverlay } from "./GoldRimPhotoOverlay";
import { LaurelBackdrop } from "./LaurelBackdrop";
import type { BackgroundArt } from "../../../types/artwork";

export const congratulationsBackgrounds: Record<string, BackgroundArt> = {
  laurel: { Backdrop: LaurelBackdrop, PhotoOverlay: GoldRimPhotoOverlay }
};
