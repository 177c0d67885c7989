import { DecoToastBackdrop } from "./DecoToastBackdrop";
import { DecoToastPhotoOverlay } from "./DecoToastPhotoOverlay";
import { LaurelBackdrop } from "./LaurelBackdrop";
import { LaurelPhotoOverlay } from "./LaurelPhotoOverlay";
import { MoonMobileBackdrop } from "./MoonMobileBackdrop";
import { MoonMobilePhotoOverlay } from "./MoonMobilePhotoOverlay";
import { NewHomeBackdrop } from "./NewHomeBackdrop";
import { NewHomePhotoOverlay } from "./NewHomePhotoOverlay";
import type { BackgroundArt } from "../../../types/artwork";

export const congratulationsBackgrounds: Record<string, BackgroundArt> = {
  laurel: { Backdrop: LaurelBackdrop, PhotoOverlay: LaurelPhotoOverlay },
  "new-home": { Backdrop: NewHomeBackdrop, PhotoOverlay: NewHomePhotoOverlay },
  "moon-mobile": { Backdrop: MoonMobileBackdrop, PhotoOverlay: MoonMobilePhotoOverlay },
  "deco-toast": { Backdrop: DecoToastBackdrop, PhotoOverlay: DecoToastPhotoOverlay }
};
