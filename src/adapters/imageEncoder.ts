import { Image as ExpoImage, type ImageRef } from "expo-image";
import { ImageManipulator, SaveFormat, type ImageResult } from "expo-image-manipulator";
import { Image } from "react-native";

import { moveUriToPath, resolveUri } from "./deviceFiles";
import type { EncodeImageOptions, ImageEncoder } from "../types/adapters";
import type { FilePath } from "../types/files";

const JPEG_QUALITY = 0.9;
const TEST_DECODE_SIZE_PX = 64;

/** The manipulator decodes at full size, which takes 800 MB for 200 megapixels. */
function decodeBounded(path: FilePath, maxLongEdge: number): Promise<ImageRef> {
  return ExpoImage.loadAsync(resolveUri(path), { maxWidth: maxLongEdge, maxHeight: maxLongEdge });
}

async function saveImage(
  source: ImageRef | string,
  { format, maxLongEdge }: EncodeImageOptions
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(source);
  const nativeObjects: { release: () => void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    // `resize` also enlarges, so it is called only for an image over the limit.
    if (Math.max(image.width, image.height) > maxLongEdge) {
      context.resize(
        image.width >= image.height ? { width: maxLongEdge } : { height: maxLongEdge }
      );
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({
      format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY
    });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export const imageEncoder: ImageEncoder = {
  async encodeImage(options) {
    const decodedImage = await decodeBounded(options.sourcePath, options.maxLongEdge);
    try {
      // Android's manipulator rejects an animated drawable but decodes its file's first frame.
      const source = decodedImage.isAnimated ? resolveUri(options.sourcePath) : decodedImage;
      const { uri, width, height } = await saveImage(source, options);
      await moveUriToPath(uri, options.outputPath);
      return { width, height };
    } finally {
      decodedImage.release();
      // `loadAsync` caches the source file, which may hold a location.
      await ExpoImage.clearDiskCache();
    }
  },

  async readImageSize(path) {
    (await decodeBounded(path, TEST_DECODE_SIZE_PX)).release();
    await ExpoImage.clearDiskCache();
    return Image.getSize(resolveUri(path));
  }
};
