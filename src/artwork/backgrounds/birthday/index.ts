import { BalloonsBackdrop } from "./BalloonsBackdrop";
import { BalloonsPhotoOverlay } from "./BalloonsPhotoOverlay";
import { InstantPhotoBackdrop } from "./InstantPhotoBackdrop";
import { InstantPhotoOverlay } from "./InstantPhotoOverlay";
import { LayerCakeBackdrop } from "./LayerCakeBackdrop";
import { LayerCakePhotoOverlay } from "./LayerCakePhotoOverlay";
import { PartyAnimalsBackdrop } from "./PartyAnimalsBackdrop";
import { PartyAnimalsPhotoOverlay } from "./PartyAnimalsPhotoOverlay";
import type { BackgroundArt } from "../../../types/artwork";

export const birthdayBackgrounds: Record<string, BackgroundArt> = {
  balloons: { Backdrop: BalloonsBackdrop, PhotoOverlay: BalloonsPhotoOverlay },
  "layer-cake": { Backdrop: LayerCakeBackdrop, PhotoOverlay: LayerCakePhotoOverlay },
  "party-animals": { Backdrop: PartyAnimalsBackdrop, PhotoOverlay: PartyAnimalsPhotoOverlay },
  "instant-photo": { Backdrop: InstantPhotoBackdrop, PhotoOverlay: InstantPhotoOverlay }
};
