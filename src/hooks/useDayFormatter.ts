import { useDeviceLocale } from "./useDeviceLocale";
import { formatRelativeDay } from "../services/dates/formatRelativeDay";

/** Returns a function that formats a timestamp as "today", "yesterday" or a short date. */
export function useDayFormatter(): (timestamp: string) => string {
  const locale = useDeviceLocale();
  return (timestamp) => formatRelativeDay(timestamp, new Date(), locale);
}
