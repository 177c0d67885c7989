import { expect, it } from "vitest";

import { formatRelativeDay } from "./formatRelativeDay";
import { TEST_LOCALE } from "../../../test/support/testCards";

it.each([
  ["2027-01-08T00:01", "today"],
  ["2027-01-07T23:59", "yesterday"],
  ["2027-01-04T12:00", "Jan 4"],
  ["2026-12-20T12:00", "Dec 20, 2026"]
])("formats %s as %s", (timestamp, expectedText) => {
  expect(formatRelativeDay(timestamp, new Date("2027-01-08T00:05"), TEST_LOCALE)).toBe(
    expectedText
  );
});
