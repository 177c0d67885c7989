import { screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createTestCard } from "../support/testCards";
import { listStoredCards } from "../support/testLibrary";
import { advanceTime, pressControl, renderEditor, settleApp, typeText } from "./support/renderApp";

async function renderEditorWithUnsavedText() {
  const library = await renderEditor(createTestCard());
  await typeText("Heading", "Hello");
  return library;
}

it("saves text when the user leaves before the autosave delay", async () => {
  const library = await renderEditorWithUnsavedText();
  await pressControl("Back");
  expect(await listStoredCards(library)).toMatchObject([{ heading: "Hello" }]);
});

it("saves when the app goes to the background", async () => {
  const library = await renderEditorWithUnsavedText();

  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background"));
  await settleApp();

  expect(await listStoredCards(library)).toMatchObject([{ heading: "Hello" }]);
});

it("changes nothing when a card is only opened", async () => {
  const library = await renderEditor(createTestCard());
  await pressControl("Back");
  expect(await listStoredCards(library)).toEqual([createTestCard()]);
});

it("saves on Retry after a failed autosave", async () => {
  const library = await renderEditorWithUnsavedText();
  library.disk.isFull = true;
  await advanceTime(1000);
  library.disk.isFull = false;

  await pressControl("Retry");

  expect(await listStoredCards(library)).toMatchObject([{ heading: "Hello" }]);
});

it("keeps the draft when the closing save fails and the user stays", async () => {
  const library = await renderEditorWithUnsavedText();
  library.disk.isFull = true;

  await pressControl("Back");
  await pressControl("Keep editing");

  expect(screen.getByDisplayValue("Hello")).toBeOnTheScreen();
});

it("returns to the Library when the closing save fails and the user leaves anyway", async () => {
  const library = await renderEditorWithUnsavedText();
  library.disk.isFull = true;

  await pressControl("Back");
  await pressControl("Leave anyway");

  expect(screen.getByText("Your cards")).toBeOnTheScreen();
});
