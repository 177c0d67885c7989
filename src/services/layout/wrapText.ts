import type { Paragraph, Segment } from "./segmentText";
import type { WritingDirection } from "../../types/scene";

/** `width` is in em. */
export type WrappedLine = { text: string; width: number; direction: WritingDirection };

/** The segments from `startIndex` up to, but excluding, `endIndex`. */
type LineRange = { startIndex: number; endIndex: number; width: number };

const MAX_BALANCED_LINE_COUNT = 4;
const BALANCE_ITERATION_COUNT = 6;

/** Fills each line greedily. An empty paragraph yields one empty line. */
function findLineRanges(segments: readonly Segment[], maxWidth: number): LineRange[] {
  let line: LineRange = { startIndex: 0, endIndex: 0, width: 0 };
  const lines = [line];
  let advance = 0;
  for (const segment of segments) {
    if (advance > 0 && advance + segment.width > maxWidth) {
      line = { startIndex: line.endIndex, endIndex: line.endIndex, width: 0 };
      lines.push(line);
      advance = 0;
    }
    line.width = advance + segment.width;
    line.endIndex += 1;
    advance += segment.advance;
  }
  return lines;
}

/** Narrows a short paragraph by bisection until its lines are about equally long. */
function findBalancedLineRanges(segments: readonly Segment[], maxWidth: number): LineRange[] {
  let lines = findLineRanges(segments, maxWidth);
  if (lines.length === 1 || lines.length > MAX_BALANCED_LINE_COUNT) {
    return lines;
  }
  let lowerWidth = 0;
  let upperWidth = maxWidth;
  for (let iteration = 0; iteration < BALANCE_ITERATION_COUNT; iteration += 1) {
    const candidateWidth = (lowerWidth + upperWidth) / 2;
    const candidateLines = findLineRanges(segments, candidateWidth);
    if (candidateLines.length === lines.length) {
      lines = candidateLines;
      upperWidth = candidateWidth;
    } else {
      lowerWidth = candidateWidth;
    }
  }
  return lines;
}

/** Returns the number of lines that `wrapParagraphs` yields. `maxWidth` is in em. */
export function countLines(paragraphs: readonly Paragraph[], maxWidth: number): number {
  return paragraphs.reduce(
    (count, { segments }) => count + findLineRanges(segments, maxWidth).length,
    0
  );
}

/** `maxWidth` is in em. */
export function wrapParagraphs(paragraphs: readonly Paragraph[], maxWidth: number): WrappedLine[] {
  return paragraphs.flatMap(({ segments, direction }) =>
    findBalancedLineRanges(segments, maxWidth).map(({ startIndex, endIndex, width }) => ({
      text: segments
        .slice(startIndex, endIndex)
        .map((segment) => segment.text)
        .join("")
        .trimEnd(),
      width,
      direction
    }))
  );
}
