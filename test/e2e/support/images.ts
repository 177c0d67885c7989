import { encode as encodeJpeg } from "jpeg-js";

/** Absorbs JPEG compression and anti-aliasing. */
const CHANNEL_TOLERANCE = 24;

export function createSolidJpeg(width, height, [red, green, blue] = [40, 120, 200]) {
  const data = Buffer.alloc(4 * width * height, Buffer.from([red, green, blue, 255]));
  return encodeJpeg({ width, height, data }, 90).data;
}

export function createPhotoFile(buffer = createSolidJpeg(800, 600)) {
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

export function getPixel({ data, width }, x, y) {
  const offset = 4 * (Math.floor(y) * width + Math.floor(x));
  return [...data.subarray(offset, offset + 3)];
}

/** Returns the bounding box of the pixels that differ between two images of one size, or `null`. */
function findChangedArea(first, second) {
  let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
  for (let offset = 0; offset < first.data.length; offset += 1) {
    if (Math.abs(first.data[offset] - second.data[offset]) > CHANNEL_TOLERANCE) {
      const pixelIndex = Math.floor(offset / 4);
      const x = pixelIndex % first.width;
      const y = Math.floor(pixelIndex / first.width);
      [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), y];
    }
  }
  return right < 0 ? null : { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the bounding box of everything that differs from the top-left pixel's color. */
export function findDrawnArea(image) {
  return findChangedArea(image, {
    data: Buffer.alloc(image.data.length, image.data.subarray(0, 4))
  });
}
