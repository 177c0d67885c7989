import { truncateText } from "./truncateText";

/** Control characters other than tab and line ends, and unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;

/** Removes the characters that SQLite or UTF-8 cannot store. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "");
}

/** Returns the longest suffix of whole code points that both texts share. */
function findCommonSuffix(first: string, second: string): string {
  let suffix = "";
  for (const character of Array.from(first).reverse()) {
    if (!second.endsWith(character + suffix)) {
      break;
    }
    suffix = character + suffix;
  }
  return suffix;
}

/**
 * Applies `maxLength` to an edit from `previousText` to `nextText`. Only the inserted text is
 * shortened, at a grapheme boundary, so the text after the cursor is never lost.
 */
export function limitTextInput(previousText: string, nextText: string, maxLength: number): string {
  const text = removeUnstorableCharacters(nextText);
  if (text.length <= maxLength) {
    return text;
  }
  const suffix = findCommonSuffix(previousText, text);
  return (
    truncateText(text.slice(0, text.length - suffix.length), maxLength - suffix.length) + suffix
  );
}
