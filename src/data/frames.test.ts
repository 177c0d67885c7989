import { describe, expect, it } from "vitest";

import { frames } from "./frames";

describe("frames", () => {
  it("has 8 entries", () => {
    expect(frames).toHaveLength(8);
  });

  it.each(["id", "name"])("gives every frame a unique %s", (property) => {
    expect(new Set(frames.map((frame) => frame[property])).size).toBe(frames.length);
  });
});
