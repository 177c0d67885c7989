import type { WritingDirection } from "../../types/scene";

const LETTER = /\p{L}/u;
/** The Hebrew through Arabic Extended blocks, and their presentation forms. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]|[\ufb1d-\ufdff]|[\ufe70-\ufefc]/;
const DIRECTION_MARKS: Record<WritingDirection, string> = { ltr: "\u200e", rtl: "\u200f" };

/** Returns the direction of the first letter of `text`, or "ltr" when it has none. */
export function detectWritingDirection(text: string): WritingDirection {
  const firstLetter = LETTER.exec(text)?.[0] ?? "";
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? "rtl" : "ltr";
}

/** Android ignores the `writingDirection` style, so a leading mark carries `direction` instead. */
export function forceWritingDirection(text: string, direction: WritingDirection): string {
  return detectWritingDirection(text) === direction ? text : DIRECTION_MARKS[direction] + text;
}
