import { useState } from "react";

import { useAdapters } from "./useAdapters";
import type { DeviceLocale } from "../types/scene";

/** Returns the locale as it was when the calling component mounted. */
export function useDeviceLocale(): DeviceLocale {
  const [locale] = useState(useAdapters().getDeviceLocale);
  return locale;
}
