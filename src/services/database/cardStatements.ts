import { groupBy } from "es-toolkit/array";

import { deserializeCard, serializeCard, type CardRow } from "./cardRows";
import { upsertRows } from "./upsertRows";
import type { Database, SqlValue } from "../../types/adapters";
import type { Card, CardWithPhoto, PhotoAsset, StickerPlacement } from "../../types/card";

/** Matches the values of one parameter that holds a JSON array. */
export const IN_JSON_ARRAY = "IN (SELECT value FROM json_each(?))";

/** Loads the cards that `clauses` select, with stickers and photos, in three statements. */
export async function selectCards(
  database: Database,
  clauses: string,
  parameters: SqlValue[]
): Promise<CardWithPhoto[]> {
  const rows = await database.queryRows<CardRow>(`SELECT * FROM cards ${clauses}`, parameters);
  const placements = await database.queryRows<StickerPlacement>(
    `SELECT * FROM stickerPlacements WHERE cardId ${IN_JSON_ARRAY} ORDER BY rowid`,
    [JSON.stringify(rows.map((row) => row.id))]
  );
  const photos = await database.queryRows<PhotoAsset>(
    `SELECT * FROM photos WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(rows.map((row) => row.photoId))]
  );
  const placementsByCardId = groupBy(placements, (placement) => placement.cardId);
  const photosById = new Map<string | null, PhotoAsset>(photos.map((photo) => [photo.id, photo]));
  return rows.map((row) => ({
    card: deserializeCard(row, placementsByCardId[row.id] ?? []),
    photo: photosById.get(row.photoId) ?? null
  }));
}

/** Inserts or replaces `cards` with their stickers. Must run inside a transaction. */
export async function writeCards(database: Database, cards: readonly Card[]): Promise<void> {
  await upsertRows(database, "cards", cards.map(serializeCard));
  await database.runStatement(`DELETE FROM stickerPlacements WHERE cardId ${IN_JSON_ARRAY}`, [
    JSON.stringify(cards.map((card) => card.id))
  ]);
  await upsertRows(
    database,
    "stickerPlacements",
    cards.flatMap((card) => card.stickers)
  );
}
