/** Control characters other than tab and line ends, and unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;
/** Captures a whole flag emoji, and matches half of one without capturing it. */
const FLAG_OR_HALF_FLAG = /(\p{Regional_Indicator}{2})|\p{Regional_Indicator}/gu;

/** Removes what SQLite or UTF-8 cannot store, and what a length limit leaves of a split emoji. */
export function removeBrokenCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "").replace(FLAG_OR_HALF_FLAG, "$1");
}
