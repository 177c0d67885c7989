/**
 * The script at index N upgrades schema version N to N + 1. A released script never changes.
 * Columns are named after the fields of the domain types.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    localPath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    mime TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE cards (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    designId TEXT,
    heading TEXT NOT NULL,
    recipient TEXT NOT NULL,
    additionalRecipientsJson TEXT,
    message TEXT NOT NULL,
    sender TEXT NOT NULL,
    eventDate TEXT,
    eventTime TEXT,
    eventLocation TEXT,
    photoId TEXT REFERENCES photos (id),
    photoTransformJson TEXT NOT NULL,
    paletteId TEXT NOT NULL,
    typeStyleId TEXT NOT NULL,
    alignment TEXT NOT NULL,
    spacing TEXT NOT NULL,
    frameId TEXT,
    sizeKey TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'trashed')),
    trashedAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX cardsInListOrder ON cards (status, trashedAt, updatedAt);
  CREATE INDEX cardsByPhoto ON cards (photoId);

  CREATE TABLE stickerPlacements (
    id TEXT PRIMARY KEY,
    cardId TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
    stickerId TEXT NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    scale REAL NOT NULL,
    rotation REAL NOT NULL,
    z INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX stickerPlacementsByCard ON stickerPlacements (cardId);
  `
];
