import { LineBreaker } from "linebreak";

/** Latin and Cyrillic letters. */
const LETTER = "[A-Za-zÀ-ÖØ-öø-ɏЀ-ҁḀ-ỿ]";

/** Chinese characters, and the kana that may start a line. */
const IDEOGRAPH = "[一-鿿あいうえお-ぢつ-もやゆよ-ろわ-んアイウエオ-ヂツ-モヤユヨ-ロワ-ン]";

/** At most one apostrophe and trailing punctuation, then the end or a space before a letter. */
const ALPHABETIC_WORD = `${LETTER}+(?:['’]${LETTER}+)?[.,:;!?]*(?: (?=${LETTER})|$)`;
const IDEOGRAPHIC_WORD = `${IDEOGRAPH}[、。，]?(?=${IDEOGRAPH})`;

/** UAX #14 allows a break after a match and none inside it. */
const PLAIN_WORD = new RegExp(`${ALPHABETIC_WORD}|${IDEOGRAPHIC_WORD}`, "y");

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
