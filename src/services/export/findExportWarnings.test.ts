import { expect, it } from "vitest";

import { findExportWarnings } from "./findExportWarnings";
import { LONGEST_MESSAGE } from "../../../dev/samples/sampleText";
import {
  createExportRequest,
  createTestPhoto,
  createTestPlacement
} from "../../../test/support/testCards";

function findWarnings(cardOverrides, optionOverrides, photo) {
  return findExportWarnings(createExportRequest(cardOverrides, optionOverrides, photo));
}

it("names the field that is cut off", () => {
  expect(findWarnings({ message: LONGEST_MESSAGE })).toEqual([
    { title: "Text is cut off", detail: expect.stringMatching(/^Message doesn’t fit\./) }
  ]);
});

it("checks the export's size, not the card's", () => {
  expect(findWarnings({ message: LONGEST_MESSAGE, sizeKey: "square" }, { sizeKey: "a4" })).toEqual(
    []
  );
});

it("checks a folded card's message on its inside page", () => {
  expect(
    findWarnings({ message: LONGEST_MESSAGE }, { format: "pdf", layoutKey: "folded" })
  ).toEqual([]);
});

it("names only the people whose text is cut off", () => {
  const longName = "WILHELMINA WOODWARD AND WILLIAM WOODWARD";
  const [warning] = findWarnings({
    message: "Line\n".repeat(11),
    recipient: "Jo",
    additionalRecipients: [longName]
  });
  expect(warning.detail).toContain(`doesn’t fit for “${longName}”.`);
});

it("reports a sticker outside the safe margin", () => {
  expect(findWarnings({ stickers: [createTestPlacement({ x: 0 })] })).toMatchObject([
    { title: "A sticker is outside the safe margin" }
  ]);
});

it("reports the print resolution of a 200 × 150 px photo", () => {
  const [warning] = findWarnings(
    {},
    { format: "pdf" },
    createTestPhoto({ width: 200, height: 150 })
  );
  expect(warning.detail).toContain("63 dpi");
});

it.each([
  ["cardOnly", 1],
  ["fourPerSheet", 0]
])("judges the photo's resolution at its printed size for %s", (layoutKey, warningCount) => {
  expect(
    findWarnings(
      {},
      { format: "pdf", sizeKey: "a4", layoutKey },
      createTestPhoto({ width: 800, height: 800 })
    )
  ).toHaveLength(warningCount);
});

it("names the person whose longer name reaches under a sticker", () => {
  const warnings = findWarnings({
    recipient: "Jo",
    additionalRecipients: ["Great-Aunt Wilhelmina"],
    stickers: [createTestPlacement({ x: 0.75 })]
  });
  expect(warnings).toEqual([
    {
      title: "A sticker covers some text",
      detail: expect.stringContaining("“Great-Aunt Wilhelmina”")
    }
  ]);
});

it("accepts a sticker that covers text in the Editor too", () => {
  expect(findWarnings({ recipient: "Jo", stickers: [createTestPlacement()] })).toEqual([]);
});
