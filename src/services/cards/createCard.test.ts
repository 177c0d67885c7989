import { expect, it } from "vitest";

import { createCard } from "./createCard";
import { TEST_LOCALE } from "../../../test/support/testCards";
import { getTemplate } from "../../data/designs";
import { palettes } from "../../data/palettes";
import { typeStyles } from "../../data/typeStyles";

const options = { id: "card-1", now: new Date(2027, 0, 8), locale: TEST_LOCALE };

it("titles a card with its design's name and the date", () => {
  expect(createCard(getTemplate("balloons"), options).title).toBe("Balloons · Jan 8");
});

it("gives a blank card the first palette and type style, no frame and the square size", () => {
  expect(createCard(getTemplate(null), options)).toMatchObject({
    designId: null,
    paletteId: palettes[0].id,
    typeStyleId: typeStyles[0].id,
    frameId: null,
    sizeKey: "square"
  });
});
