import { useMemo } from "react";

import { useDeviceLocale } from "./useDeviceLocale";
import { findFittingSize } from "../services/editor/findFittingSize";
import { buildCardScene } from "../services/layout/buildCardScene";
import { getCutOffFields } from "../services/layout/getCutOffFields";
import type { Card, PhotoAsset } from "../types/card";
import type { OutputSize, SlotField } from "../types/catalog";
import type { Scene } from "../types/scene";

export type TextOverflow = { fields: SlotField[]; fittingSize: OutputSize | undefined };

export function useEditorScene(
  card: Card,
  photo: PhotoAsset | null
): { scene: Scene; overflow: TextOverflow | null } {
  const locale = useDeviceLocale();
  return useMemo(() => {
    const scene = buildCardScene({ card, photo }, locale);
    const fields = getCutOffFields(scene);
    return {
      scene,
      overflow:
        fields.length > 0 ? { fields, fittingSize: findFittingSize({ card, photo }, locale) } : null
    };
  }, [card, photo, locale]);
}
