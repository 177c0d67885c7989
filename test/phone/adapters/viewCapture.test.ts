import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { fileStore } from "../../../src/adapters/fileStore";
import { viewCapture } from "../../../src/adapters/viewCapture";
import { outputSizes } from "../../../src/data/outputSizes";
import { writeNativeFile } from "../support/nativeFiles";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

/** Returns the library's result: a path on iOS and a URI on Android. */
async function captureTestView(pixelSize = { width: 10, height: 10 }) {
  const uri = writeNativeFile("image");
  const result = Platform.OS === "ios" ? new URL(uri).pathname : uri;
  captureRef.mockResolvedValue(result);
  await viewCapture.captureView({}, { pixelSize, format: "png", outputPath: "cache/capture.png" });
  return result;
}

describe.each([2, 2.625, 3])("at pixel ratio %d", (pixelRatio) => {
  it.each(outputSizes)("requests the pixels of $name", async ({ pixels }) => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);

    await captureTestView(pixels);

    const [, { width, height }] = captureRef.mock.lastCall;
    const nativeScale = Platform.OS === "ios" ? pixelRatio : 1;
    expect([width * nativeScale, height * nativeScale]).toEqual([
      expect.closeTo(pixels.width, 9),
      expect.closeTo(pixels.height, 9)
    ]);
  });
});

it("copies the capture to outputPath", async () => {
  await captureTestView();
  expect(await fileStore.getFileSize("cache/capture.png")).toBe("image".length);
});

it("releases the library's file by its original name", async () => {
  const result = await captureTestView();
  expect(releaseCapture).toHaveBeenCalledWith(result);
});
