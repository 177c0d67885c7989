import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { formatEventDate, formatEventTime, serializeEventDate } from "./eventDateTime";
import { TEST_LOCALE } from "../../../test/support/testCards";

describe.each(["America/Los_Angeles", "Asia/Tokyo", "Pacific/Kiritimati"])("in %s", (timeZone) => {
  beforeEach(() => vi.stubEnv("TZ", timeZone));
  afterEach(() => vi.unstubAllEnvs());

  it("shows 2027-03-14 as March 14", () => {
    expect(formatEventDate("2027-03-14", TEST_LOCALE)).toBe("Sunday, March 14, 2027");
  });

  it.each([0, 23])("stores the local day of a date picked at hour %d", (hour) => {
    expect(serializeEventDate(new Date(2027, 2, 14, hour, 30))).toBe("2027-03-14");
  });

  it("shows the stored wall-clock time", () => {
    expect(formatEventTime("02:30", TEST_LOCALE)).toMatch(/^2:30\sAM$/);
  });
});

it("formats the date in the device's language", () => {
  expect(formatEventDate("2027-03-14", { ...TEST_LOCALE, languageTag: "de-DE" })).toBe(
    "Sonntag, 14. März 2027"
  );
});

it("follows the 24-hour setting over the language's convention", () => {
  expect(formatEventTime("19:05", { ...TEST_LOCALE, uses24HourClock: true })).toBe("19:05");
});
