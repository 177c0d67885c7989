import { act, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";

import { createTestCard } from "../support/testCards";
import { createTestLibrary } from "../support/testLibrary";
import {
  firePress,
  pressControl,
  renderApp,
  renderEditor,
  settleApp,
  typeText
} from "./support/renderApp";

async function renderPreview(cardOverrides) {
  const library = await renderEditor(createTestCard(cardOverrides));
  await pressControl("Preview");
  return library;
}

it("creates, edits, exports and shares a card", async () => {
  const library = await createTestLibrary();
  await renderApp(library);

  await pressControl("Create");
  await pressControl("Balloons, Birthday design");
  await typeText("Heading", "Hooray");
  await pressControl("Preview");
  expect(screen.getByRole("img", { name: /Hooray/ })).toBeOnTheScreen();
  await pressControl("Export");
  await pressControl("Share");

  expect(library.calls).toEqual([
    {
      action: "shareFile",
      argument: expect.objectContaining({
        path: expect.stringMatching(/Balloons.*\.png$/),
        mimeType: "image/png"
      })
    }
  ]);
});

it.each([2, 2.625, 3])(
  "lays out the export view at the output's pixels at ratio %d",
  async (pixelRatio) => {
    const library = await renderPreview({ sizeKey: "a4" });
    const getPixelRatio = jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);
    const captureView = jest.spyOn(library.adapters.viewCapture, "captureView");
    const viewStyles = [];
    captureView.mockImplementation(async (view) => viewStyles.push(view.props.style));

    await pressControl("Export");
    getPixelRatio.mockRestore();

    expect(viewStyles).toMatchObject([
      { width: expect.closeTo(2480 / pixelRatio, 6), height: expect.closeTo(3508 / pixelRatio, 6) }
    ]);
  }
);

it("exports once for a double tap", async () => {
  const library = await renderPreview();
  const exportButton = screen.getByRole("button", { name: "Export" });

  act(() => {
    firePress(exportButton);
    firePress(exportButton);
  });
  await settleApp();

  expect(library.disk.listPaths("cache/temporary")).toHaveLength(1);
});

it("shows the storage message when the disk is full", async () => {
  const library = await renderPreview();
  library.disk.isFull = true;
  await pressControl("Export");
  expect(
    screen.getByText("Couldn't create the file. Free some space and try again.")
  ).toBeOnTheScreen();
});

it("claims no save after a share sheet, whose outcome is unknown", async () => {
  const library = await renderPreview();
  library.adapters.shareSheet.saveCopy = async () => "unknown";
  await pressControl("Export");
  await pressControl("Save copy");
  expect(screen.queryByText("Copy saved")).toBeNull();
});

it("passes a PDF to the print dialog", async () => {
  const library = await renderPreview();
  await pressControl(/^PDF/, "radio");
  await pressControl("Print");
  expect(library.calls).toEqual([
    { action: "printPdf", argument: expect.stringMatching(/\.pdf$/) }
  ]);
});

it("leaves the card's size unchanged when Preview's size changes", async () => {
  const library = await renderPreview();
  await pressControl("A4", "radio");
  await pressControl("Export");
  expect((await library.repository.getCard("card-1")).card.sizeKey).toBe("square");
});

it("opens the exported file in another app", async () => {
  const library = await renderPreview();
  await pressControl("Export");
  await pressControl("Open in…");
  expect(library.calls).toMatchObject([{ action: "openFile" }]);
});

it("stops a batch and leaves no file when Cancel is pressed", async () => {
  const library = await renderPreview({ additionalRecipients: Array(100).fill("Jo") });
  await pressControl("Export 100 files");
  await pressControl("Cancel");
  expect(library.disk.listPaths("cache/temporary")).toEqual([]);
});
