import * as fc from "fast-check";

import { ALIGNMENTS, MAX_TEXT_LENGTHS, SPACINGS } from "../../src/data/cardRules";
import { frames } from "../../src/data/frames";
import { sizeKeys } from "../../src/data/outputSizes";
import { palettes } from "../../src/data/palettes";
import { typeStyles } from "../../src/data/typeStyles";
import { removeBrokenCharacters } from "../../src/services/text/removeBrokenCharacters";

export const PROPERTY_SEED = 20270108;

export function createIdArbitrary(catalog) {
  return fc.constantFrom(...catalog.map(({ id }) => id));
}

/** Adding 0 turns -0, which JSON does not keep, into 0. */
export function createNumberArbitrary(min, max) {
  return fc.double({ min, max, noNaN: true }).map((value) => value + 0);
}

/** Any code points, as an input with `maxLength` would accept them. */
export function createTextArbitrary(maxLength) {
  return fc
    .string({ unit: "binary", maxLength })
    .map((text) => removeBrokenCharacters(text.slice(0, maxLength)));
}

export const timestampArbitrary = fc
  .date({ min: new Date("2020-01-01"), max: new Date("2040-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());

export const stickerTransformArbitraries = {
  x: createNumberArbitrary(0, 1),
  y: createNumberArbitrary(0, 1),
  scale: createNumberArbitrary(0.2, 3),
  rotation: createNumberArbitrary(0, 360)
};

export const editableFieldArbitraries = {
  title: createTextArbitrary(MAX_TEXT_LENGTHS.title).filter((title) => title.trim() !== ""),
  heading: createTextArbitrary(MAX_TEXT_LENGTHS.heading),
  recipient: createTextArbitrary(MAX_TEXT_LENGTHS.recipient),
  message: createTextArbitrary(MAX_TEXT_LENGTHS.message),
  sender: createTextArbitrary(MAX_TEXT_LENGTHS.sender),
  eventDate: fc.option(timestampArbitrary.map((timestamp) => timestamp.slice(0, 10))),
  eventTime: fc.option(timestampArbitrary.map((timestamp) => timestamp.slice(11, 16))),
  eventLocation: fc.option(createTextArbitrary(MAX_TEXT_LENGTHS.eventLocation)),
  photoTransform: fc.record({
    x: createNumberArbitrary(-0.5, 0.5),
    y: createNumberArbitrary(-0.5, 0.5),
    scale: createNumberArbitrary(1, 4)
  }),
  paletteId: createIdArbitrary(palettes),
  typeStyleId: createIdArbitrary(typeStyles),
  alignment: fc.constantFrom(...ALIGNMENTS),
  spacing: fc.constantFrom(...SPACINGS),
  frameId: fc.option(createIdArbitrary(frames)),
  sizeKey: fc.constantFrom(...sizeKeys)
};
