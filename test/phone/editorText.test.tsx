import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { LONGEST_MESSAGE } from "../../dev/samples/sampleText";
import { backgroundArtByDesignId } from "../../src/artwork/backgrounds";
import { frameArtById } from "../../src/artwork/frames";
import { stickerArtById } from "../../src/artwork/stickers";
import { createTestCard, createTestPlacement } from "../support/testCards";
import { pressControl, readAutosavedCard, renderEditor, typeText } from "./support/renderApp";

it("re-renders no artwork, frame or sticker for a keystroke", async () => {
  const drawings = [
    jest.spyOn(backgroundArtByDesignId.balloons, "Backdrop"),
    jest.spyOn(frameArtById, "double-line"),
    jest.spyOn(stickerArtById, "heart")
  ];
  await renderEditor(
    createTestCard({
      designId: "balloons",
      frameId: "double-line",
      stickers: [createTestPlacement()]
    })
  );
  const getRenderCounts = () => drawings.map((drawing) => drawing.mock.calls.length);
  const initialCounts = getRenderCounts();

  await typeText("Heading", "H");

  expect(initialCounts).not.toContain(0);
  expect(getRenderCounts()).toEqual(initialCounts);
});

it("reads the card's text to a screen reader", async () => {
  await renderEditor(createTestCard({ heading: "Hello", recipient: "Maya" }));
  expect(screen.getByRole("img", { name: "Card: Hello, Maya" })).toBeOnTheScreen();
});

it("ignores the system text size on the card", async () => {
  await renderEditor(createTestCard({ sender: "Sam" }));
  expect(screen.getByText("Sam")).toHaveProp("allowFontScaling", false);
});

it("hides the tab bar to make room while the keyboard is open", async () => {
  await renderEditor(createTestCard());

  await act(async () =>
    DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 500, height: 340 } })
  );
  const tabCount = screen.queryAllByRole("tab").length;
  await act(async () => DeviceEventEmitter.emit("keyboardDidHide"));

  expect(tabCount).toBe(0);
});

it("offers a size at which cut-off text fits", async () => {
  await renderEditor(createTestCard({ message: LONGEST_MESSAGE }));
  await pressControl("Use Portrait");
  expect(screen.queryByText("Text is cut off")).toBeNull();
});

it("restores the old message with one undo after an idea is used", async () => {
  await renderEditor(createTestCard({ message: "My own words" }));
  await pressControl("Message", "radio");
  await pressControl("Need ideas?");
  await pressControl(/^You crossed my mind/);
  expect(screen.getByDisplayValue(/^You crossed my mind/)).toBeOnTheScreen();

  await pressControl("Undo");

  expect(screen.getByDisplayValue("My own words")).toBeOnTheScreen();
});

it("keeps a valid recipient list when its sheet is closed without Done", async () => {
  const library = await renderEditor(createTestCard());
  await pressControl("Recipient", "radio");
  await pressControl("Add more people");
  await typeText("Names, one per line", "Al\nJo");

  await pressControl("Close");

  expect((await readAutosavedCard(library)).additionalRecipients).toEqual(["Al", "Jo"]);
});

it("keeps the undo history through Preview", async () => {
  await renderEditor(createTestCard({ heading: "Before" }));
  await typeText("Heading", "After");
  await pressControl("Preview");
  await pressControl("Back");

  await pressControl("Undo");

  expect(screen.getByDisplayValue("Before")).toBeOnTheScreen();
});
