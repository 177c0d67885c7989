import { EucalyptusArchBackdrop } from "./EucalyptusArchBackdrop";
import { EucalyptusArchPhotoOverlay } from "./EucalyptusArchPhotoOverlay";
import { LemonBranchesBackdrop } from "./LemonBranchesBackdrop";
import { LemonBranchesPhotoOverlay } from "./LemonBranchesPhotoOverlay";
import { TeapotBackdrop } from "./TeapotBackdrop";
import { TeapotPhotoOverlay } from "./TeapotPhotoOverlay";
import { WildflowersBackdrop } from "./WildflowersBackdrop";
import { WildflowersPhotoOverlay } from "./WildflowersPhotoOverlay";
import type { BackgroundArt } from "../../../types/artwork";

export const thankYouBackgrounds: Record<string, BackgroundArt> = {
  wildflowers: { Backdrop: WildflowersBackdrop, PhotoOverlay: WildflowersPhotoOverlay },
  "lemon-branches": { Backdrop: LemonBranchesBackdrop, PhotoOverlay: LemonBranchesPhotoOverlay },
  teapot: { Backdrop: TeapotBackdrop, PhotoOverlay: TeapotPhotoOverlay },
  "eucalyptus-arch": { Backdrop: EucalyptusArchBackdrop, PhotoOverlay: EucalyptusArchPhotoOverlay }
};
