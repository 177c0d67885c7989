import { LineBreaker } from "linebreak";

/** Latin and Cyrillic letters. */
const LETTER = "[A-Za-zÀ-ÖØ-öø-ɏЀ-ҁḀ-ỿ]";

/**
 * A word with at most one apostrophe and trailing punctuation, followed by the paragraph's end or
 * by a space and another letter. UAX #14 allows a break after it and none inside it.
 */
const PLAIN_WORD = new RegExp(`${LETTER}+(?:['’]${LETTER}+)?[.,:;!?]*(?: (?=${LETTER})|$)`, "y");

/**
 * Splits a paragraph at each line break opportunity of UAX #14. Plain words skip `LineBreaker`,
 * which would otherwise take most of the layout time.
 */
export function splitAtLineBreaks(paragraph: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  while (startIndex < paragraph.length) {
    PLAIN_WORD.lastIndex = startIndex;
    const endIndex = PLAIN_WORD.test(paragraph)
      ? PLAIN_WORD.lastIndex
      : startIndex +
        (new LineBreaker(paragraph.slice(startIndex)).nextBreak()?.position ?? paragraph.length);
    parts.push(paragraph.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return parts;
}
