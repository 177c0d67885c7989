import { splitGraphemes } from "unicode-segmenter/grapheme";

import { splitAtLineBreaks } from "./splitAtLineBreaks";
import { detectWritingDirection } from "./writingDirection";
import type { WritingDirection } from "../../types/scene";
import { splitLines } from "../text/splitLines";

/** The text between two line break opportunities. Widths are in em. */
export type Segment = {
  text: string;
  /** Includes trailing spaces. */
  advance: number;
  /** Excludes trailing spaces, which hang past the end of a line. */
  width: number;
};

export type Paragraph = { text: string; direction: WritingDirection; segments: Segment[] };

type SegmentOptions = {
  measureWidth: (text: string) => number;
  /** In em. A wider word is split into graphemes. */
  maxSegmentWidth: number;
};

function normalizeText(text: string): string {
  return (
    text
      .normalize("NFC")
      // The bundled fonts lack U+202F, which Intl puts before "AM" and "PM".
      .replaceAll("\u202f", "\u00a0")
      .replaceAll("\t", " ")
      // A soft hyphen is invisible because lines are never hyphenated.
      .replaceAll("\u00ad", "")
      .trim()
  );
}

function segmentParagraph(
  text: string,
  { measureWidth, maxSegmentWidth }: SegmentOptions
): Segment[] {
  const spaceWidth = measureWidth(" ");

  function createSegment(segmentText: string): Segment {
    const word = segmentText.trimEnd();
    const whitespace = segmentText.slice(word.length);
    const width = measureWidth(word);
    const advance = width + (whitespace === " " ? spaceWidth : measureWidth(whitespace));
    return { text: segmentText, advance, width };
  }

  const segments: Segment[] = [];
  for (const substring of splitAtLineBreaks(text)) {
    const segment = createSegment(substring);
    if (segment.width <= maxSegmentWidth) {
      segments.push(segment);
    } else {
      segments.push(...Array.from(splitGraphemes(substring), createSegment));
    }
  }
  return segments;
}

/** Splits `text` into paragraphs of measured segments, which can be wrapped at any font size. */
export function segmentText(text: string, options: SegmentOptions): Paragraph[] {
  return splitLines(normalizeText(text)).map((paragraphText) => ({
    text: paragraphText,
    direction: detectWritingDirection(paragraphText),
    segments: segmentParagraph(paragraphText, options)
  }));
}
