import { DEFAULT_PHOTO_TRANSFORM } from "../../data/cardRules";
import type { Card } from "../../types/card";

/**
 * Adds, replaces or, for `null`, removes the photo. The previous photo's crop does not carry over.
 */
export function setPhoto(card: Card, photoId: string | null): Card {
  return { ...card, photoId, photoTransform: DEFAULT_PHOTO_TRANSFORM };
}
