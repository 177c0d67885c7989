import { BalloonsBackdrop } from "./BalloonsBackdrop";
import { BalloonsPhotoOverlay } from "./BalloonsPhotoOverlay";
import type { BackgroundArt } from "../../../types/artwork";

export const birthdayBackgrounds: Record<string, BackgroundArt> = {
  balloons: { Backdrop: BalloonsBackdrop, PhotoOverlay: BalloonsPhotoOverlay }
};
