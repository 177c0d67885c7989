import * as fc from "fast-check";
import { LineBreaker } from "linebreak";
import { expect, it } from "vitest";

import { splitAtLineBreaks } from "./splitAtLineBreaks";
import { PROPERTY_SEED } from "../../../test/support/arbitraries";

const FRAGMENTS = [
  "word",
  "Zoë",
  "днём",
  " ",
  " ",
  " ",
  ...".,:;!?'’\"“”()-—/$%12\u00a0誕生おンっャー、。，ع",
  "👍🏽",
  "🇳🇿",
  "\u0301"
];

it("finds the same opportunities as LineBreaker", () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...FRAGMENTS),
    minLength: 1,
    maxLength: 20,
    size: "max"
  });
  const property = fc.property(textArbitrary, (text) => {
    expect(splitAtLineBreaks(text)).toEqual(
      Array.from(new LineBreaker(text), ({ substring }) => substring)
    );
  });
  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 20_000 });
});
