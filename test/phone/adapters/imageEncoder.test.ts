import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";

import { imageEncoder } from "../../../src/adapters/imageEncoder";
import { writeNativeFile } from "../support/nativeFiles";

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" }
}));

const OPTIONS = {
  sourcePath: "cache/picked",
  outputPath: "cache/copy.jpg",
  format: "jpeg",
  maxLongEdge: 4000
};

function mockNativeImage(size) {
  const decoded = { release: jest.fn() };
  const rendered = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ ...size, uri: writeNativeFile() })
  };
  const context = { release: jest.fn(), resize: jest.fn(), renderAsync: async () => rendered };
  Image.loadAsync.mockResolvedValue(decoded);
  ImageManipulator.manipulate.mockReturnValue(context);
  return { decoded, rendered, context };
}

it("bounds the decode at maxLongEdge", async () => {
  mockNativeImage({ width: 4000, height: 3000 });
  await imageEncoder.encodeImage(OPTIONS);
  expect(Image.loadAsync).toHaveBeenCalledWith(expect.any(String), {
    maxWidth: 4000,
    maxHeight: 4000
  });
});

it("does not enlarge a small image", async () => {
  const { context } = mockNativeImage({ width: 200, height: 150 });
  await imageEncoder.encodeImage(OPTIONS);
  expect(context.resize).not.toHaveBeenCalled();
});

it("resizes the long edge of an image that is still too large", async () => {
  const { context } = mockNativeImage({ width: 3000, height: 4032 });
  await imageEncoder.encodeImage(OPTIONS);
  expect(context.resize).toHaveBeenCalledWith({ height: 4000 });
});

it("releases every native image when saving fails", async () => {
  const nativeObjects = mockNativeImage({ width: 200, height: 150 });
  nativeObjects.rendered.saveAsync.mockRejectedValue(new Error("disk is full"));

  await expect(imageEncoder.encodeImage(OPTIONS)).rejects.toThrow();

  expect(Object.values(nativeObjects).map(({ release }) => release.mock.calls.length)).toEqual([
    1, 1, 1
  ]);
});
