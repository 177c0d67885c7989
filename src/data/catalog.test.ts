import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import { countBy } from "es-toolkit/array";
import { expect, it } from "vitest";

import { designs } from "./designs";
import { palettes } from "./palettes";

extend([a11yPlugin]);

it("has 18 designs across the five categories", () => {
  expect(countBy(designs, (design) => design.category)).toEqual({
    birthday: 4,
    thankYou: 4,
    congratulations: 4,
    invitation: 3,
    everyday: 3
  });
});

it.each(["id", "name", "defaultHeading", "defaultMessage"])(
  "gives each design its own %s",
  (property) => {
    expect(new Set(designs.map((design) => design[property])).size).toBe(designs.length);
  }
);

it.each(palettes)("gives $name text colors of at least 4.5:1", ({ background, primary, text }) => {
  expect(
    Math.min(colord(primary).contrast(background), colord(text).contrast(background))
  ).toBeGreaterThanOrEqual(4.5);
});
