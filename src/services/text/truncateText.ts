import { splitGraphemes } from "unicode-segmenter/grapheme";

/** Returns the longest prefix of whole graphemes that has at most `maxLength` UTF-16 code units. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  let prefix = "";
  for (const grapheme of splitGraphemes(text)) {
    if (prefix.length + grapheme.length > maxLength) {
      break;
    }
    prefix += grapheme;
  }
  return prefix;
}
