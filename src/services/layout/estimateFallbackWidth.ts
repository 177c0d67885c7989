const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20e3/u;
const ZERO_WIDTH_CHARACTER = /[\p{Mn}\p{Me}\p{Cf}]/u;
/** Greek, Hebrew, Arabic, Devanagari and Thai. */
const NARROW_SCRIPT_CHARACTER = /[\u0370-\u03ff]|[\u0590-\u06ff]|[\u0900-\u097f]|[\u0e00-\u0e7f]/;

const EMOJI_WIDTH_EM = 1.4;
const NARROW_SCRIPT_WIDTH_EM = 0.8;
const DEFAULT_WIDTH_EM = 1.05;

/** Returns an upper estimate, in em, for a grapheme that a system font will draw. */
export function estimateFallbackWidth(grapheme: string): number {
  if (EMOJI.test(grapheme)) {
    return EMOJI_WIDTH_EM;
  }
  let width = 0;
  for (const character of grapheme) {
    if (!ZERO_WIDTH_CHARACTER.test(character)) {
      width += NARROW_SCRIPT_CHARACTER.test(character) ? NARROW_SCRIPT_WIDTH_EM : DEFAULT_WIDTH_EM;
    }
  }
  return width;
}
