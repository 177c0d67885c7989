import type { DeviceLocale } from "../../types/scene";

const DATE_FORMATS = {
  fullDate: { weekday: "long", month: "long", day: "numeric", year: "numeric" },
  shortDate: { month: "short", day: "numeric", year: "numeric" },
  monthAndDay: { month: "short", day: "numeric" },
  time: { hour: "numeric", minute: "2-digit" },
  time12Hour: { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
  time24Hour: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MILLISECONDS_PER_MINUTE = 60_000;

// Constructing a formatter is slow, and buildScene formats the event on every keystroke.
const formattersByKey = new Map<string, Intl.DateTimeFormat>();

/** Formats `date` in the device's current time zone. */
export function formatDate(
  date: Date,
  { languageTag }: DeviceLocale,
  formatName: keyof typeof DATE_FORMATS
): string {
  const key = `${languageTag}/${formatName}`;
  let formatter = formattersByKey.get(key);
  if (formatter === undefined) {
    formatter = new Intl.DateTimeFormat(languageTag, {
      ...DATE_FORMATS[formatName],
      timeZone: "UTC"
    });
    formattersByKey.set(key, formatter);
  }
  // A formatter keeps the time zone of its construction, so the cached ones use UTC and the
  // current offset is applied here.
  return formatter.format(date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);
}
