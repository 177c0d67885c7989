import { expect, it } from "vitest";

import { parseRecipientList } from "./parseRecipientList";

it.each([
  ["plain lines", "Zoë\nAna, Leo and Mia"],
  ["blank lines and stray spaces", "\n  Zoë \n\n\u00a0Ana,  Leo and Mia\n"],
  ["bullets", "• Zoë\n- Ana, Leo and Mia"],
  ["a numbered list", "1. Zoë\n2)\tAna, Leo and Mia"],
  ["a checklist", "- [ ] Zoë\n- [x] Ana, Leo and Mia"],
  ["a spreadsheet column", "Zoë\t\r\nAna, Leo and Mia\t\r\n"],
  ["a CSV column", '\ufeffZoë\r"Ana, Leo and Mia"'],
  ["decomposed accents and direction controls", "\u202aZoe\u0308\u202c\u2028Ana, Leo and Mia"]
])("reads the same names from %s", (_name, text) => {
  expect(parseRecipientList(text)).toEqual({ names: ["Zoë", "Ana, Leo and Mia"], problem: null });
});

it.each(["Mary-Jane", "4th Floor Team", 'Robert "Bob" Lee', "👩‍👩‍👧"])("keeps %s unchanged", (name) => {
  expect(parseRecipientList(name).names).toEqual([name]);
});

it("points out an overlong line by its number in the input", () => {
  expect(parseRecipientList(`Zoë\n\n${"a".repeat(41)}`).problem).toMatch(
    /^Line 3 .* longer than 40 characters/
  );
});

it("accepts 200 names", () => {
  expect(parseRecipientList("Zoë\n".repeat(200)).problem).toBeNull();
});

it("refuses 201 names", () => {
  expect(parseRecipientList("Zoë\n".repeat(201)).problem).toContain("201 names");
});

it("refuses a huge paste", () => {
  expect(parseRecipientList("Zoë\n".repeat(1_000_000)).problem).toContain("too much text");
});
