import { omit } from "es-toolkit/object";

import type { Card, PhotoTransform, StickerPlacement } from "../../types/card";
import { foldText } from "../text/foldText";

export type CardRow = Omit<Card, "additionalRecipients" | "photoTransform" | "stickers"> & {
  additionalRecipientsJson: string | null;
  photoTransformJson: string;
  searchText: string;
};

export function serializeCard(card: Card): CardRow {
  const { additionalRecipients = [], photoTransform, ...fields } = omit(card, ["stickers"]);
  const searchedTexts = [
    card.title,
    card.recipient,
    ...additionalRecipients,
    card.heading,
    card.message
  ];
  return {
    ...fields,
    additionalRecipientsJson:
      additionalRecipients.length > 0 ? JSON.stringify(additionalRecipients) : null,
    photoTransformJson: JSON.stringify(photoTransform),
    searchText: foldText(searchedTexts.join("\n"))
  };
}

export function deserializeCard(row: CardRow, stickers: StickerPlacement[]): Card {
  const { additionalRecipientsJson, photoTransformJson, ...fields } = omit(row, ["searchText"]);
  const card: Card = {
    ...fields,
    photoTransform: JSON.parse(photoTransformJson) as PhotoTransform,
    stickers
  };
  if (additionalRecipientsJson !== null) {
    card.additionalRecipients = JSON.parse(additionalRecipientsJson) as string[];
  }
  return card;
}
