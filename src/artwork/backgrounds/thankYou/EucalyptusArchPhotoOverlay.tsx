import type { ReactNode } from "react";

import { GarlandedArch } from "./GarlandedArch";
import type { PhotoOverlayProps } from "../../../types/artwork";

/** The garlanded arch, fitted to the photo. */
export function EucalyptusArchPhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  return <GarlandedArch arch={photoSlot} colors={colors} />;
}
