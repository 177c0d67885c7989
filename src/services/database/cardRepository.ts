import { IN_JSON_ARRAY, selectCards, writeCards } from "./cardStatements";
import type { Connection } from "./connection";
import { upsertRows } from "./upsertRows";
import type { Card, CardStatus, CardWithPhoto, PhotoAsset } from "../../types/card";
import { foldText } from "../text/foldText";

export type CardQuery = { status: CardStatus; searchText?: string; limit: number };

export type LibraryCounts = { activeCount: number; trashedCount: number; photoCount: number };

export type CardVersion = Pick<Card, "id" | "updatedAt">;

/** Each method that writes is one transaction. */
export type CardRepository = {
  getCard: (id: string) => Promise<CardWithPhoto>;
  /** Active cards are sorted by `updatedAt` and trashed cards by `trashedAt`, newest first. */
  listCards: (query: CardQuery) => Promise<CardWithPhoto[]>;
  /** Includes trashed cards, in insertion order. */
  listAllCards: () => Promise<CardWithPhoto[]>;
  listCardVersions: () => Promise<CardVersion[]>;
  listPhotos: () => Promise<PhotoAsset[]>;
  getCounts: () => Promise<LibraryCounts>;
  saveCards: (cards: readonly Card[], newPhotos?: readonly PhotoAsset[]) => Promise<void>;
  trashCards: (ids: readonly string[], now: Date) => Promise<void>;
  restoreCards: (ids: readonly string[]) => Promise<void>;
  deleteTrashedCards: () => Promise<void>;
  /** Deletes the rows of photos that no card refers to, and returns them. */
  deleteOrphanedPhotos: () => Promise<PhotoAsset[]>;
  subscribe: Connection["subscribe"];
};

const COUNTS_QUERY = `SELECT
  (SELECT count(*) FROM cards WHERE status = 'active') AS activeCount,
  (SELECT count(*) FROM cards WHERE status = 'trashed') AS trashedCount,
  (SELECT count(DISTINCT photoId) FROM cards) AS photoCount`;

function getFirstRow<Row>([row]: Row[], description: string): Row {
  if (row === undefined) {
    throw new Error(`Expected a row for ${description}, found none`);
  }
  return row;
}

export function createCardRepository({
  runRead,
  runTransaction,
  subscribe
}: Connection): CardRepository {
  function setStatus(
    ids: readonly string[],
    status: CardStatus,
    trashedAt: string | null
  ): Promise<void> {
    return runTransaction((database) =>
      database.runStatement(
        `UPDATE cards SET status = ?, trashedAt = ? WHERE id ${IN_JSON_ARRAY}`,
        [status, trashedAt, JSON.stringify(ids)]
      )
    );
  }

  return {
    async getCard(id) {
      return getFirstRow(
        await runRead((database) => selectCards(database, "WHERE id = ?", [id])),
        `card id "${id}"`
      );
    },

    listCards({ status, searchText = "", limit }) {
      const searchTerms = foldText(searchText).split(/\s+/).filter(Boolean);
      const conditions = ["status = ?", ...searchTerms.map(() => "instr(searchText, ?) > 0")];
      const clauses = `WHERE ${conditions.join(" AND ")}
        ORDER BY trashedAt DESC, updatedAt DESC, rowid DESC LIMIT ?`;
      return runRead((database) => selectCards(database, clauses, [status, ...searchTerms, limit]));
    },

    listAllCards: () => runRead((database) => selectCards(database, "ORDER BY rowid", [])),

    listCardVersions: () =>
      runRead((database) => database.queryRows("SELECT id, updatedAt FROM cards", [])),

    listPhotos: () => runRead((database) => database.queryRows("SELECT * FROM photos", [])),

    async getCounts() {
      return getFirstRow(
        await runRead((database) => database.queryRows<LibraryCounts>(COUNTS_QUERY, [])),
        "COUNTS_QUERY"
      );
    },

    saveCards: (cards, newPhotos = []) =>
      runTransaction(async (database) => {
        await upsertRows(database, "photos", newPhotos);
        await writeCards(database, cards);
      }),

    trashCards: (ids, now) => setStatus(ids, "trashed", now.toISOString()),

    restoreCards: (ids) => setStatus(ids, "active", null),

    deleteTrashedCards: () =>
      runTransaction((database) =>
        database.runStatement("DELETE FROM cards WHERE status = 'trashed'", [])
      ),

    deleteOrphanedPhotos: () =>
      runTransaction((database) =>
        database.queryRows(
          "DELETE FROM photos WHERE NOT EXISTS (SELECT 1 FROM cards WHERE photoId = photos.id) RETURNING *",
          []
        )
      ),

    subscribe
  };
}
