/** Returns, for example, "1 card" or "3 cards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

const MAX_LISTED_NAME_COUNT = 4;

/** Returns, for example, "Ana, Leo and Mia" or "Ana, Leo, Mia and 9 more". */
export function formatNameList(names: readonly string[]): string {
  const listedCount = MAX_LISTED_NAME_COUNT - 1;
  const items =
    names.length > MAX_LISTED_NAME_COUNT
      ? [...names.slice(0, listedCount), `${names.length - listedCount} more`]
      : names;
  return [items.slice(0, -1).join(", "), items.at(-1)].filter(Boolean).join(" and ");
}

/** Moves the last word to a second line, so that labels in a row of tiles wrap alike. */
export function breakBeforeLastWord(text: string): string {
  return text.replace(/ (?=\S+$)/, "\n");
}
