import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import { formatDate } from "./formatDate";
import type { DeviceLocale } from "../../types/scene";

/** Returns "today", "yesterday" or a short date, which has a year only if it is not `now`'s. */
export function formatRelativeDay(timestamp: string, now: Date, locale: DeviceLocale): string {
  const date = new Date(timestamp);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) {
    return "today";
  }
  if (dayCount === 1) {
    return "yesterday";
  }
  return formatDate(
    date,
    locale,
    date.getFullYear() === now.getFullYear() ? "monthAndDay" : "shortDate"
  );
}
