import { describe, expect, it } from "vitest";

import { createBaseName, createFileNameAllocator } from "./fileNames";

describe("createBaseName", () => {
  it.each([
    ["../a/b:c", "a b c"],
    ['<b>Tom & "Jo"</b>', "b Tom & Jo b"],
    ["100%_", "100 _"],
    ["С днём рождения", "С днём рождения"],
    ["जन्मदिन", "जन्मदिन"],
    ["❤️🎉", "Card"],
    ["CON", "CON card"]
  ])("converts %s to %s", (title, expectedName) => {
    expect(createBaseName(title)).toBe(expectedName);
  });

  it("leaves room for a suffix within 255 bytes", () => {
    expect(
      Buffer.byteLength(`${createBaseName("誕".repeat(100))} (200) (2).png`)
    ).toBeLessThanOrEqual(255);
  });
});

describe("createFileNameAllocator", () => {
  it("numbers repeated names", () => {
    expect(["Jo.png", "Jo.png", "Jo.png"].map(createFileNameAllocator())).toEqual([
      "Jo.png",
      "Jo (2).png",
      "Jo (3).png"
    ]);
  });

  it("ignores case and normalization in existing names", () => {
    expect(createFileNameAllocator(["ZOE\u0308.png"])("Zoë.png")).toBe("Zoë (2).png");
  });
});
