import { SharedUmbrellaBackdrop } from "./SharedUmbrellaBackdrop";
import { SharedUmbrellaPhotoOverlay } from "./SharedUmbrellaPhotoOverlay";
import { SunriseBackdrop } from "./SunriseBackdrop";
import { SunrisePhotoOverlay } from "./SunrisePhotoOverlay";
import { WindowsillBackdrop } from "./WindowsillBackdrop";
import { WindowsillForeground } from "./WindowsillForeground";
import type { BackgroundArt } from "../../../types/artwork";

export const everydayBackgrounds: Record<string, BackgroundArt> = {
  sunrise: { Backdrop: SunriseBackdrop, PhotoOverlay: SunrisePhotoOverlay },
  "shared-umbrella": { Backdrop: SharedUmbrellaBackdrop, PhotoOverlay: SharedUmbrellaPhotoOverlay },
  windowsill: { Backdrop: WindowsillBackdrop, PhotoOverlay: WindowsillForeground }
};
