import { buf as computeCrc32 } from "crc-32";

const METERS_PER_INCH = 0.0254;
/** The signature and the IHDR chunk, which must come first. */
const HEADER_LENGTH = 33;
/** A chunk's length, type and checksum fields. */
const CHUNK_OVERHEAD = 12;
const DENSITY_DATA_LENGTH = 9;
/** iOS also stores a density in eXIf, and iDOT holds offsets that removing a chunk invalidates. */
const REMOVED_CHUNK_TYPES = ["pHYs", "eXIf", "iDOT"];

function buildDensityChunk(dotsPerInch: number): Uint8Array {
  const pixelsPerMeter = Math.round(dotsPerInch / METERS_PER_INCH);
  const chunk = new Uint8Array(CHUNK_OVERHEAD + DENSITY_DATA_LENGTH);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, DENSITY_DATA_LENGTH);
  chunk.set(new TextEncoder().encode("pHYs"), 4);
  view.setUint32(8, pixelsPerMeter);
  view.setUint32(12, pixelsPerMeter);
  view.setUint8(16, 1); // The unit is the meter.
  view.setInt32(17, computeCrc32(chunk.subarray(4, 17)));
  return chunk;
}

/** Returns a copy of `png` whose only density metadata is `dotsPerInch`. */
export function setPngDensity(png: Uint8Array, dotsPerInch: number): Uint8Array {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const densityChunk = buildDensityChunk(dotsPerInch);
  const output = new Uint8Array(png.length + densityChunk.length);
  output.set(png.subarray(0, HEADER_LENGTH));
  output.set(densityChunk, HEADER_LENGTH);

  let outputLength = HEADER_LENGTH + densityChunk.length;
  let offset = HEADER_LENGTH;
  while (offset < png.length) {
    const chunk = png.subarray(offset, offset + CHUNK_OVERHEAD + view.getUint32(offset));
    if (!REMOVED_CHUNK_TYPES.includes(String.fromCharCode(...chunk.subarray(4, 8)))) {
      output.set(chunk, outputLength);
      outputLength += chunk.length;
    }
    offset += chunk.length;
  }
  return output.slice(0, outputLength);
}
