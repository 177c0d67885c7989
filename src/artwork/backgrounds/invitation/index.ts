import { MirrorBallBackdrop } from "./MirrorBallBackdrop";
import { MirrorBallPhotoOverlay } from "./MirrorBallPhotoOverlay";
import type { BackgroundArt } from "../../../types/artwork";

export const invitationBackgrounds: Record<string, BackgroundArt> = {
  "mirror-ball": { Backdrop: MirrorBallBackdrop, PhotoOverlay: MirrorBallPhotoOverlay }
};
