import { crc32 } from "node:zlib";
import { expect, it } from "vitest";

import { setPngDensity } from "./setPngDensity";
import { createFakePng } from "../../../test/fakes/fakeImages";

const png = createFakePng({ width: 4, height: 4 });

it("inserts a valid pHYs chunk of 11811 pixels per meter after the header", () => {
  const typeAndData = Buffer.concat([
    Buffer.from("pHYs"),
    Buffer.from("00002e2300002e2301", "hex")
  ]);
  const expectedChunk = Buffer.from(
    `00000009${typeAndData.toString("hex")}${crc32(typeAndData).toString(16)}`,
    "hex"
  );
  expect(Buffer.from(setPngDensity(png, 300))).toEqual(
    Buffer.concat([png.slice(0, 33), expectedChunk, png.slice(33)])
  );
});

it("replaces an existing density", () => {
  expect(setPngDensity(setPngDensity(png, 72), 300)).toEqual(setPngDensity(png, 300));
});
