import { toCanvas } from "html-to-image";

import { readBlob, writeBlob } from "./browserFileStore";
import { injectFault } from "./injectFault";
import type { ImageEncoder, ViewCapture } from "../../src/types/adapters";
import type { FilePath, ImageFormat } from "../../src/types/files";
import type { Size } from "../../src/types/geometry";

export async function writeImage(
  source: CanvasImageSource,
  { width, height }: Size,
  format: ImageFormat,
  outputPath: FilePath
): Promise<void> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d")?.drawImage(source, 0, 0, width, height);
  await writeBlob(
    outputPath,
    await canvas.convertToBlob({ type: `image/${format}`, quality: 0.9 })
  );
}

export const imageEncoder: ImageEncoder = {
  async encodeImage({ sourcePath, outputPath, format, maxLongEdge }) {
    const bitmap = await createImageBitmap(readBlob(sourcePath));
    const scale = Math.min(1, maxLongEdge / Math.max(bitmap.width, bitmap.height));
    const size = {
      width: Math.round(bitmap.width * scale),
      height: Math.round(bitmap.height * scale)
    };
    await writeImage(bitmap, size, format, outputPath);
    return size;
  },

  async readImageSize(path) {
    await injectFault("decode");
    const { width, height } = await createImageBitmap(readBlob(path));
    return { width, height };
  }
};

export const viewCapture: ViewCapture = {
  async captureView(view, { pixelSize, format, outputPath }) {
    await injectFault("capture");
    if (!(view instanceof HTMLElement)) {
      throw new TypeError("view must be an HTMLElement in the browser preview");
    }
    const { width, height } = view.getBoundingClientRect();
    const canvas = await toCanvas(view, {
      width,
      height,
      pixelRatio: 1,
      canvasWidth: pixelSize.width,
      canvasHeight: pixelSize.height
    });
    await writeImage(canvas, pixelSize, format, outputPath);
  }
};
