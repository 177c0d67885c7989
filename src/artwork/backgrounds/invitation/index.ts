import { GardenSupperBackdrop } from "./GardenSupperBackdrop";
import { GardenSupperPhotoOverlay } from "./GardenSupperPhotoOverlay";
import { MirrorBallBackdrop } from "./MirrorBallBackdrop";
import { MirrorBallPhotoOverlay } from "./MirrorBallPhotoOverlay";
import { PicnicBackdrop } from "./PicnicBackdrop";
import { PicnicPhotoOverlay } from "./PicnicPhotoOverlay";
import type { BackgroundArt } from "../../../types/artwork";

export const invitationBackgrounds: Record<string, BackgroundArt> = {
  "garden-supper": { Backdrop: GardenSupperBackdrop, PhotoOverlay: GardenSupperPhotoOverlay },
  "mirror-ball": { Backdrop: MirrorBallBackdrop, PhotoOverlay: MirrorBallPhotoOverlay },
  picnic: { Backdrop: PicnicBackdrop, PhotoOverlay: PicnicPhotoOverlay }
};
