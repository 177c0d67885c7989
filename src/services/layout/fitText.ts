import { needsFallbackFont, type TextMeasurer } from "./measureText";
import { segmentText, type Paragraph } from "./segmentText";
import type { StyledText } from "./styleCardText";
import { countLines, wrapParagraphs, type WrappedLine } from "./wrapText";
import type { Size } from "../../types/geometry";
import { sumNumbers } from "../geometry/numbers";

const MIN_FONT_SCALE = 0.7;
const FONT_SCALES = [1, 0.95, 0.9, 0.85, 0.8, 0.75, MIN_FONT_SCALE];
/** Leaves room for the difference between the metrics table and the platform's shaping. */
const WRAP_WIDTH_RATIO = 0.98;
/** Emoji and system fonts are taller than the heading fonts. */
const MIN_FALLBACK_LINE_HEIGHT_EM = 1.22;

type MeasuredText = {
  style: StyledText;
  paragraphs: Paragraph[];
  usesFallbackFont: boolean;
  /** In em, at scale 1. */
  wrapWidth: number;
  maxScale: number;
};

/** Lengths are in card units. */
type ScaledText = MeasuredText & {
  scale: number;
  lineHeight: number;
  spaceAbove: number;
  lineCount: number;
};

export type FittedText = Pick<
  ScaledText,
  "style" | "usesFallbackFont" | "lineHeight" | "spaceAbove"
> & {
  fontSize: number;
  lines: WrappedLine[];
  isCutOff: boolean;
};

/** Returns the largest scale that breaks no word and, if any does, meets `preferredLineCount`. */
function findMaxScale(
  paragraphs: Paragraph[],
  wrapWidth: number,
  preferredLineCount?: number
): number {
  const widestSegment = Math.max(
    ...paragraphs.flatMap(({ segments }) => segments.map(({ width }) => width))
  );
  const scales = FONT_SCALES.filter((scale) => widestSegment <= wrapWidth / scale);
  const preferredScale = scales.find(
    (scale) =>
      preferredLineCount === undefined ||
      countLines(paragraphs, wrapWidth / scale) <= preferredLineCount
  );
  return preferredScale ?? scales[0] ?? MIN_FONT_SCALE;
}

function measureStyledText(
  style: StyledText,
  slotWidth: number,
  measureWidth: TextMeasurer
): MeasuredText {
  const wrapWidth = (slotWidth * WRAP_WIDTH_RATIO) / style.fontSize;
  const paragraphs = segmentText(style.text, {
    measureWidth: (text) => measureWidth(text, style.font),
    maxSegmentWidth: wrapWidth / MIN_FONT_SCALE
  });
  return {
    style,
    paragraphs,
    usesFallbackFont: paragraphs.some(({ text }) => needsFallbackFont(text, style.font)),
    wrapWidth,
    maxScale: findMaxScale(paragraphs, wrapWidth, style.preferredLineCount)
  };
}

function scaleTexts(texts: MeasuredText[], slotScale: number): ScaledText[] {
  return texts.map((text, index) => {
    const scale = Math.min(slotScale, text.maxScale);
    const minLineHeight = text.usesFallbackFont ? MIN_FALLBACK_LINE_HEIGHT_EM : 0;
    return {
      ...text,
      scale,
      lineHeight: Math.max(text.style.lineHeight, minLineHeight) * text.style.fontSize * scale,
      spaceAbove: index === 0 ? 0 : text.style.spaceAbove * scale,
      lineCount: countLines(text.paragraphs, text.wrapWidth / scale)
    };
  });
}

function getStackHeight(texts: ScaledText[]): number {
  return sumNumbers(texts.map((text) => text.spaceAbove + text.lineCount * text.lineHeight));
}

/** Removes lines from the message, then from the longest text, until the stack fits `maxHeight`. */
function dropOverflowingLines(texts: ScaledText[], maxHeight: number): ScaledText[] {
  const remainingTexts = texts.map((text) => ({ ...text }));
  while (getStackHeight(remainingTexts) > maxHeight) {
    const longestText = remainingTexts.reduce((longest, text) =>
      text.lineCount >= longest.lineCount ? text : longest
    );
    const message = remainingTexts.find(
      ({ style, lineCount }) => style.field === "message" && lineCount > 1
    );
    (message ?? longestText).lineCount -= 1;
  }
  return remainingTexts;
}

function shrinkToFit(texts: MeasuredText[], maxHeight: number): ScaledText[] {
  const scale = FONT_SCALES.find(
    (candidate) => getStackHeight(scaleTexts(texts, candidate)) <= maxHeight
  );
  return scale === undefined
    ? dropOverflowingLines(scaleTexts(texts, MIN_FONT_SCALE), maxHeight)
    : scaleTexts(texts, scale);
}

/** Shrinks the texts of one slot together, down to 70%, then cuts off whole lines. */
export function fitTexts(
  styles: StyledText[],
  slotSize: Size,
  measureWidth: TextMeasurer
): FittedText[] {
  const measuredTexts = styles.map((style) =>
    measureStyledText(style, slotSize.width, measureWidth)
  );
  return shrinkToFit(measuredTexts, slotSize.height).map((text) => {
    const lines = wrapParagraphs(text.paragraphs, text.wrapWidth / text.scale);
    return {
      ...text,
      fontSize: text.style.fontSize * text.scale,
      lines: lines.slice(0, text.lineCount),
      isCutOff: text.lineCount < lines.length
    };
  });
}
