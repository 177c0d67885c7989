import { describe, expect, it } from "vitest";

import { getSticker, stickerGroups, stickers } from "./stickers";

describe("stickers", () => {
  it("has 48 entries", () => {
    expect(stickers).toHaveLength(48);
  });

  it.each(["id", "name"])("gives every sticker a unique %s", (property) => {
    expect(new Set(stickers.map((sticker) => sticker[property])).size).toBe(stickers.length);
  });

  it.each(stickerGroups)("has 8 stickers in the group $name", (group) => {
    expect(stickers.filter((sticker) => sticker.groupId === group.id)).toHaveLength(8);
  });

  it("follows the order of stickerGroups", () => {
    const groupIds = [...new Set(stickers.map((sticker) => sticker.groupId))];

    expect(groupIds).toEqual(stickerGroups.map((group) => group.id));
  });
});

describe("getSticker", () => {
  it("returns the sticker with the given id", () => {
    expect(getSticker("heart").name).toBe("Heart");
  });

  it("throws a RangeError for an unknown id", () => {
    expect(() => getSticker("unknown")).toThrow(RangeError);
  });
});
