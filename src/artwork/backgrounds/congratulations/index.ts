import { GoldRimPhotoOverlay } from "./GoldRimPhotoOverlay";
import { LaurelBackdrop } from "./LaurelBackdrop";
import { MoonMobileBackdrop } from "./MoonMobileBackdrop";
import { MoonMobilePhotoOverlay } from "./MoonMobilePhotoOverlay";
import type { BackgroundArt } from "../../../types/artwork";

export const congratulationsBackgrounds: Record<string, BackgroundArt> = {
  laurel: { Backdrop: LaurelBackdrop, PhotoOverlay: GoldRimPhotoOverlay },
  "moon-mobile": { Backdrop: MoonMobileBackdrop, PhotoOverlay: MoonMobilePhotoOverlay }
};
