import { DecoToastBackdrop } from "./DecoToastBackdrop";
import { GoldRimPhotoOverlay } from "./GoldRimPhotoOverlay";
import { LaurelBackdrop } from "./LaurelBackdrop";
import { MoonMobileBackdrop } from "./MoonMobileBackdrop";
import { MoonMobilePhotoOverlay } from "./MoonMobilePhotoOverlay";
import { NewHomeBackdrop } from "./NewHomeBackdrop";
import { NewHomePhotoOverlay } from "./NewHomePhotoOverlay";
import type { BackgroundArt } from "../../../types/artwork";

export const congratulationsBackgrounds: Record<string, BackgroundArt> = {
  laurel: { Backdrop: LaurelBackdrop, PhotoOverlay: GoldRimPhotoOverlay },
  "new-home": { Backdrop: NewHomeBackdrop, PhotoOverlay: NewHomePhotoOverlay },
  "moon-mobile": { Backdrop: MoonMobileBackdrop, PhotoOverlay: MoonMobilePhotoOverlay },
  "deco-toast": { Backdrop: DecoToastBackdrop, PhotoOverlay: GoldRimPhotoOverlay }
};
