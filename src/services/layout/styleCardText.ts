import { getTypeStyle } from "../../data/typeStyles";
import type { Card, Spacing } from "../../types/card";
import type { CardFont, FontSizes, Palette, SlotField } from "../../types/catalog";
import type { DeviceLocale } from "../../types/scene";
import { formatEventDate, formatEventTime } from "../dates/eventDateTime";

/** A run of text with its base style, before it is fitted to a slot. Lengths are in card units. */
export type StyledText = {
  field: SlotField;
  text: string;
  font: CardFont;
  color: string;
  fontSize: number;
  /** In em. */
  lineHeight: number;
  /** Applies unless the text is the first of its slot. */
  spaceAbove: number;
  /** Draws a divider inside `spaceAbove`. */
  hasDivider?: boolean;
  /** The text shrinks if that brings it down to this many lines. */
  preferredLineCount?: number;
};

type StyleOptions = { fontSizes: FontSizes; palette: Palette; locale: DeviceLocale };

type SpacingFactors = { headingLineHeight: number; bodyLineHeight: number; gap: number };

const BODY_LINE_HEIGHT_EM = 1.4;

const SPACING_FACTORS: Record<Spacing, SpacingFactors> = {
  tight: { headingLineHeight: 0.94, bodyLineHeight: 0.87, gap: 0.7 },
  normal: { headingLineHeight: 1, bodyLineHeight: 1, gap: 1 },
  loose: { headingLineHeight: 1.1, bodyLineHeight: 1.18, gap: 1.25 }
};

function formatEventSchedule({ eventDate, eventTime }: Card, locale: DeviceLocale): string {
  const dateText = eventDate && formatEventDate(eventDate, locale);
  const timeText = eventTime && formatEventTime(eventTime, locale).replaceAll(" ", "\u00a0");
  return [dateText, timeText].filter(Boolean).join("\u00a0· ");
}

/** Returns the card's non-empty texts in reading order. */
export function styleCardText(
  card: Card,
  { fontSizes, palette, locale }: StyleOptions
): StyledText[] {
  const typeStyle = getTypeStyle(card.typeStyleId);
  const factors = SPACING_FACTORS[card.spacing];
  const gap = fontSizes.body * factors.gap;
  const bodyStyle = {
    font: typeStyle.bodyFont,
    color: palette.text,
    fontSize: fontSizes.body,
    lineHeight: BODY_LINE_HEIGHT_EM * factors.bodyLineHeight
  };
  const schedule = formatEventSchedule(card, locale);
  const eventStart = { spaceAbove: 0.6 * fontSizes.body + 0.7 * gap, hasDivider: true };

  const texts: StyledText[] = [
    {
      field: "heading",
      text: card.heading,
      font: typeStyle.headingFont,
      color: palette.primary,
      fontSize: fontSizes.heading * typeStyle.headingScale,
      lineHeight: typeStyle.headingLineHeight * factors.headingLineHeight,
      spaceAbove: 0.4 * gap,
      preferredLineCount: 3
    },
    {
      ...bodyStyle,
      field: "recipient",
      text: card.recipient,
      font: typeStyle.recipientFont,
      fontSize: 1.3 * fontSizes.body,
      spaceAbove: 0.7 * gap,
      preferredLineCount: 1
    },
    {
      ...bodyStyle,
      field: "message",
      text: card.message,
      spaceAbove: (card.recipient.trim() ? 0.4 : 0.8) * gap
    },
    {
      ...bodyStyle,
      ...eventStart,
      field: "event",
      text: schedule,
      color: palette.primary,
      preferredLineCount: 1
    },
    {
      ...bodyStyle,
      ...(schedule ? { spaceAbove: 0 } : eventStart),
      field: "event",
      text: card.eventLocation ?? ""
    },
    {
      ...bodyStyle,
      field: "sender",
      text: card.sender,
      color: palette.primary,
      spaceAbove: 0.7 * gap,
      preferredLineCount: 1
    }
  ];
  return texts.filter(({ text }) => text.trim() !== "");
}
