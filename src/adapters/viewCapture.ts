import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { copyUriToPath } from "./deviceFiles";
import type { ViewCapture } from "../types/adapters";

const JPEG_QUALITY = 0.9;

export const viewCapture: ViewCapture = {
  async captureView(view, { pixelSize, format, outputPath }) {
    const isIos = Platform.OS === "ios";
    // `width` and `height` are points on iOS and pixels on Android.
    const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
    const result = await captureRef(view, {
      width: pixelSize.width / pixelsPerUnit,
      height: pixelSize.height / pixelsPerUnit,
      format: format === "png" ? "png" : "jpg",
      quality: JPEG_QUALITY,
      // The default iOS method, drawViewHierarchyInRect, returns blank images for large views.
      useRenderInContext: true
    });
    try {
      // iOS returns a path and Android a URI.
      await copyUriToPath(isIos ? `file://${result}` : result, outputPath);
    } finally {
      releaseCapture(result);
    }
  }
};
