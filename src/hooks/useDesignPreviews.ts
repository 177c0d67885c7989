import { useMemo } from "react";

import { useDeviceLocale } from "./useDeviceLocale";
import { designs } from "../data/designs";
import { createDesignPreviewCard } from "../services/thumbnails/thumbnailFiles";
import type { Card } from "../types/card";
import type { Design } from "../types/catalog";

export type DesignPreview = { design: Design; card: Card };

export function useDesignPreviews(): DesignPreview[] {
  const locale = useDeviceLocale();
  return useMemo(
    () => designs.map((design) => ({ design, card: createDesignPreviewCard(design, locale) })),
    [locale]
  );
}
