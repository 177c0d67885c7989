import { printAsync, printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { fileStore } from "../../../src/adapters/fileStore";
import { pdfRenderer } from "../../../src/adapters/pdfRenderer";
import { buildPrintPage } from "../../../src/services/print/buildPrintPage";
import { writeNativeFile } from "../support/nativeFiles";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

async function getPrintOptions(sizeKey) {
  printToFileAsync.mockResolvedValue({ uri: writeNativeFile() });
  await fileStore.writeBytes("cache/card.jpg", new Uint8Array([1, 2, 3]));
  await pdfRenderer.renderPdf(
    buildPrintPage({ sizeKey, layoutKey: "cardOnly" }, ["cache/card.jpg"]),
    "cache/card.pdf"
  );
  return printToFileAsync.mock.lastCall[0];
}

it.each([
  ["square", { ios: [283.46, 283.46], android: [283, 283] }],
  ["portrait", { ios: [340.16, 425.2], android: [341, 425] }],
  ["a5", { ios: [419.53, 595.28], android: [421, 595] }],
  ["a4", { ios: [595.28, 841.89], android: [595, 843] }],
  ["letter", { ios: [612, 792], android: [612, 792] }]
])("passes the platform's page size for %s", async (sizeKey, expectedSizes) => {
  const { width, height } = await getPrintOptions(sizeKey);
  expect([width, height]).toEqual(
    expectedSizes[Platform.OS].map((length) => expect.closeTo(length, 2))
  );
});

it("embeds the capture as a data URI", async () => {
  expect((await getPrintOptions("a4")).html).toContain('src="data:image/jpeg;base64,AQID"');
});

it("treats a closed print dialog as success", async () => {
  printAsync.mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(pdfRenderer.printPdf("cache/card.pdf")).resolves.toBeUndefined();
});
