import type { Card } from "../../types/card";
import type { LibraryCounts } from "../database/cardRepository";
import { formatCount, formatNameList } from "../text/phrases";

export function countContents(cards: readonly Card[]): LibraryCounts {
  const trashedCount = cards.filter((card) => card.status === "trashed").length;
  return {
    activeCount: cards.length - trashedCount,
    trashedCount,
    photoCount: new Set(cards.flatMap((card) => card.photoId ?? [])).size
  };
}

/** Returns, for example, "14 cards, 2 in Trash and 5 photos". */
export function describeContents({ activeCount, trashedCount, photoCount }: LibraryCounts): string {
  const trashParts = trashedCount > 0 ? [`${trashedCount} in Trash`] : [];
  return formatNameList([
    formatCount(activeCount, "card"),
    ...trashParts,
    formatCount(photoCount, "photo")
  ]);
}
