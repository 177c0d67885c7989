import { describe, expect, it } from "vitest";

import { buildExportPage, planExport } from "./planExport";
import { createExportRequest } from "../../../test/support/testCards";

function listFileNames(cardOverrides, optionOverrides) {
  const { card, options } = createExportRequest(
    { title: "Thanks", ...cardOverrides },
    optionOverrides
  );
  return planExport(card, options).map((file) => file.fileName);
}

/** Returns the text of each placement of each page. */
function listPageTexts(cardOverrides, optionOverrides) {
  const request = createExportRequest(cardOverrides, { format: "pdf", ...optionOverrides });
  return planExport(request.card, request.options).map(({ recipients }) =>
    buildExportPage(request, recipients).placements.map(({ content }) =>
      content.textBlocks.map((block) => block.lines[0].text).join(" ")
    )
  );
}

describe("file names", () => {
  it("uses the title for a single recipient", () => {
    expect(listFileNames({ recipient: "Jo" })).toEqual(["Thanks.png"]);
  });

  it("is unique for each person", () => {
    expect(listFileNames({ recipient: "Jo", additionalRecipients: ["Al", "jo"] })).toEqual([
      "Thanks - Jo.png",
      "Thanks - Al.png",
      "Thanks - jo (2).png"
    ]);
  });

  it("has none for an empty Recipient field beside a list", () => {
    expect(listFileNames({ additionalRecipients: ["Al", "Jo"] })).toEqual([
      "Thanks - Al.png",
      "Thanks - Jo.png"
    ]);
  });

  it("numbers sheets that hold several people", () => {
    expect(
      listFileNames(
        { additionalRecipients: ["A", "B", "C"] },
        { format: "pdf", layoutKey: "twoPerSheet" }
      )
    ).toEqual(["Thanks - sheet 1.pdf", "Thanks - sheet 2.pdf"]);
  });
});

describe("pages", () => {
  const fields = {
    heading: "Hello",
    recipient: "Jo",
    message: "Come",
    eventLocation: "Park",
    sender: "Sam"
  };

  it("fills a sheet with copies of a single card", () => {
    expect(listPageTexts({ recipient: "Jo" }, { layoutKey: "twoPerSheet" })).toEqual([
      ["Jo", "Jo"]
    ]);
  });

  it("fills sheets with each person once", () => {
    expect(
      listPageTexts({ additionalRecipients: ["A", "B", "C"] }, { layoutKey: "twoPerSheet" })
    ).toEqual([["A", "B"], ["C"]]);
  });

  it("moves the message, event and sender inside a folded card", () => {
    expect(listPageTexts(fields, { layoutKey: "folded" })).toEqual([["Hello Jo", "Come Park Sam"]]);
  });

  it("keeps every field on the front when the inside is blank", () => {
    expect(listPageTexts(fields, { layoutKey: "folded", isInsideBlank: true })).toEqual([
      ["Hello Jo Come Park Sam"]
    ]);
  });
});
