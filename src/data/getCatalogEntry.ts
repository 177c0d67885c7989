/** Returns the entry whose id is `id`. `entryType` names the catalog in the error message. */
export function getCatalogEntry<Entry extends { id: string }>(
  entries: readonly Entry[],
  id: string,
  entryType: string
): Entry {
  const entry = entries.find((candidate) => candidate.id === id);
  if (entry === undefined) {
    throw new RangeError(`${entryType} id must be in the catalog, received "${id}"`);
  }
  return entry;
}
