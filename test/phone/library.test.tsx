import { act, fireEvent, screen } from "@testing-library/react-native";

import { CardCanvas } from "../../src/components/canvas/CardCanvas";
import { createTestCard, createTestCards } from "../support/testCards";
import { createTestLibrary, listStoredCards } from "../support/testLibrary";
import {
  firePress,
  pressControl,
  renderApp,
  renderEditor,
  settleApp,
  typeText
} from "./support/renderApp";

async function renderLibrary(cardCount) {
  const library = await createTestLibrary(createTestCards(cardCount));
  library.disk.statements.length = 0;
  await renderApp(library);
  return library;
}

function countTiles() {
  return screen.queryAllByRole("button", { name: /, Edited/ }).length;
}

it("loads 100 and 1,000 cards with the same number of SQL statements", async () => {
  const smallLibrary = await renderLibrary(100);
  const largeLibrary = await renderLibrary(1000);
  expect(largeLibrary.disk.statements).toHaveLength(smallLibrary.disk.statements.length);
});

it("replaces the live canvas with a cached image", async () => {
  const library = await renderLibrary(1);
  expect(library.disk.listPaths("cache/thumbnails")).toHaveLength(1);
  expect(screen.UNSAFE_queryAllByType(CardCanvas)).toHaveLength(0);
});

it("captures a new thumbnail after an edit", async () => {
  const { disk } = await renderEditor(createTestCard());
  const [initialPath] = disk.listPaths("cache/thumbnails");

  await typeText("Heading", "Hello");
  await pressControl("Back");

  expect(disk.listPaths("cache/thumbnails")).toEqual([expect.not.stringContaining(initialPath)]);
});

it("opens the card's menu on a long press", async () => {
  await renderLibrary(1);
  fireEvent(screen.getByRole("button", { name: /, Edited/ }), "longPress");
  await settleApp();
  expect(screen.getByRole("button", { name: "Duplicate" })).toBeOnTheScreen();
});

it.each([
  ["  New title ", "New title"],
  ["   ", "Card 0"]
])("renames to %j as %j", async (text, expectedTitle) => {
  const library = await renderLibrary(1);
  await pressControl("Options for Card 0");
  await pressControl("Rename");
  await typeText("Title", text);
  await pressControl("Save");
  expect(await listStoredCards(library)).toMatchObject([{ title: expectedTitle }]);
});

describe("moving two selected cards to Trash", () => {
  async function trashTwoCards() {
    await pressControl("Menu");
    await pressControl("Select cards");
    await pressControl(/^Card 1/, "checkbox");
    await pressControl(/^Card 2/, "checkbox");
    await pressControl("Move to Trash");
  }

  it("removes them from the grid", async () => {
    await renderLibrary(3);
    await trashTwoCards();
    expect(countTiles()).toBe(1);
  });

  it("is reverted by the toast's Undo", async () => {
    await renderLibrary(3);
    await trashTwoCards();
    await pressControl("Undo");
    expect(countTiles()).toBe(3);
  });

  it("shows the storage message when the write fails", async () => {
    const library = await renderLibrary(3);
    library.disk.isFull = true;
    await trashTwoCards();
    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  });
});

it("creates one card for a double tap on a design", async () => {
  const library = await renderLibrary(0);
  await pressControl("Create");
  const tile = screen.getByRole("button", { name: /^Blank/ });

  act(() => {
    firePress(tile);
    firePress(tile);
  });
  await settleApp();

  expect(await listStoredCards(library)).toHaveLength(1);
});

it("shows the existing cards after a failed open is retried", async () => {
  const library = await createTestLibrary(createTestCards(2));
  jest.spyOn(library.adapters, "openDatabase").mockRejectedValueOnce(new Error("locked"));
  await renderApp(library);

  await pressControl("Try again");

  expect(countTiles()).toBe(2);
});

it("deletes the thumbnail of a deleted card at launch", async () => {
  const library = await createTestLibrary();
  library.disk.files.set("cache/thumbnails/deleted-card.jpg", new Uint8Array(1));
  await renderApp(library);
  expect(library.disk.listPaths()).toEqual([]);
});
