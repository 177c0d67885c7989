// The smallest files that carry an image's dimensions and end marker. They have no pixels.

export function createFakeJpeg({ width, height }) {
  const bytes = Buffer.from("ffd8ffc0000b080000000001011100ffd9", "hex");
  bytes.writeUInt16BE(height, 7);
  bytes.writeUInt16BE(width, 9);
  return new Uint8Array(bytes);
}

export function createFakePng({ width, height }) {
  const signature = "89504e470d0a1a0a";
  const headerChunk = "0000000d494844520000000000000000080600000000000000";
  const endChunk = "0000000049454e44ae426082";
  const bytes = Buffer.from(signature + headerChunk + endChunk, "hex");
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return new Uint8Array(bytes);
}

export function createFakeImage(format, size) {
  return format === "png" ? createFakePng(size) : createFakeJpeg(size);
}
