import { expect, it } from "vitest";

import { removeBrokenCharacters } from "./removeBrokenCharacters";

it.each([
  ["half of a surrogate pair", "Jo👍🏽".slice(0, 3)],
  ["half of a flag", "Jo🇳🇿".slice(0, 4)],
  ["a NUL character", "J\0o"]
])("removes %s", (_name, text) => {
  expect(removeBrokenCharacters(text)).toBe("Jo");
});

it("keeps whole emoji and line ends", () => {
  expect(removeBrokenCharacters("👍🏽\n🇳🇿🇯🇵👩‍👩‍👧")).toBe("👍🏽\n🇳🇿🇯🇵👩‍👩‍👧");
});
