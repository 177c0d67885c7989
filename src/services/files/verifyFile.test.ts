import { describe, expect, it } from "vitest";

import { verifyCapture } from "./verifyFile";
import { FakeDisk } from "../../../test/fakes/FakeDisk";
import { createFakeImage } from "../../../test/fakes/fakeImages";

describe.each(["png", "jpeg"])("a %s capture", (format) => {
  const pixelSize = { width: 2480, height: 3508 };

  function verifyBytes(bytes) {
    const disk = new FakeDisk();
    disk.files.set("cache/capture", bytes);
    return verifyCapture(disk.fileStore, { outputPath: "cache/capture", format, pixelSize });
  }

  it("passes when it is complete", async () => {
    await expect(verifyBytes(createFakeImage(format, pixelSize))).resolves.toBeUndefined();
  });

  it("fails when it is truncated", async () => {
    await expect(verifyBytes(createFakeImage(format, pixelSize).slice(0, -1))).rejects.toThrow(
      "end marker"
    );
  });

  it("fails when it is one pixel too wide", async () => {
    await expect(
      verifyBytes(createFakeImage(format, { width: 2481, height: 3508 }))
    ).rejects.toThrow("found 2481x3508");
  });
});
