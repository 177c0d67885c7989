import { appendTitleSuffix } from "./appendTitleSuffix";
import type { Card } from "../../types/card";

/** Returns `card` with a new id for itself and for each of its stickers. */
export function assignNewIds(card: Card, createId: () => string): Card {
  const cardId = createId();
  return {
    ...card,
    id: cardId,
    stickers: card.stickers.map((placement) => ({ ...placement, id: createId(), cardId }))
  };
}

/** The duplicate refers to the same `PhotoAsset`. */
export function duplicateCard(card: Card, createId: () => string, now: Date): Card {
  return {
    ...assignNewIds(card, createId),
    title: appendTitleSuffix(card.title, " copy"),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString()
  };
}
