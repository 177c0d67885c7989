import { expect, it } from "vitest";

import { limitTextInput } from "./limitTextInput";

it.each([39, 38, 37])("refuses a whole emoji that does not fit after %d letters", (letterCount) => {
  const letters = "a".repeat(letterCount);
  expect(limitTextInput(letters, `${letters}👍🏽`, 40)).toBe(letters);
});

it("keeps the end of a full field when the user types in its middle", () => {
  expect(limitTextInput("abcde", "abXcde", 5)).toBe("abcde");
});

it("keeps as much of a paste as fits", () => {
  expect(limitTextInput("ae", "a123456e", 5)).toBe("a123e");
});

it("removes NUL characters and unpaired surrogates", () => {
  expect(limitTextInput("", "a\0b\ud83d\n👍", 40)).toBe("ab\n👍");
});
