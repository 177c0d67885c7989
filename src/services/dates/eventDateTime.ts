import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import { formatDate } from "./formatDate";
import type { DeviceLocale } from "../../types/scene";

/** No time zone changes its offset on this day, so every wall-clock time exists. */
const REFERENCE_DATE = "2001-01-15";

/** Returns local noon on `eventDate`, which no daylight saving change moves to another day. */
export function parseEventDate(eventDate: string): Date {
  return parseISO(`${eventDate}T12:00`);
}

export function parseEventTime(eventTime: string): Date {
  return parseISO(`${REFERENCE_DATE}T${eventTime}`);
}

export function serializeEventDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

export function serializeEventTime(date: Date): string {
  return lightFormat(date, "HH:mm");
}

export function formatEventDate(eventDate: string, locale: DeviceLocale): string {
  return formatDate(parseEventDate(eventDate), locale, "fullDate");
}

export function formatEventTime(eventTime: string, locale: DeviceLocale): string {
  const time = parseEventTime(eventTime);
  if (locale.uses24HourClock === null) {
    return formatDate(time, locale, "time");
  }
  return formatDate(time, locale, locale.uses24HourClock ? "time24Hour" : "time12Hour");
}
