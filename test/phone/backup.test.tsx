import { screen } from "@testing-library/react-native";

import { createTestArchive } from "../support/testBackups";
import { createTestCard } from "../support/testCards";
import { createTestLibrary, listStoredCards } from "../support/testLibrary";
import { pressControl, renderApp } from "./support/renderApp";

async function renderBackupScreen() {
  const library = await createTestLibrary([createTestCard()]);
  await renderApp(library);
  await pressControl("Menu");
  await pressControl("Backup");
  return library;
}

async function pickBackup(bytes) {
  const library = await renderBackupScreen();
  library.choices.document = bytes;
  await pressControl("Restore");
  return library;
}

it.each([
  ["saved", /^Last backup saved today/],
  ["unknown", /^Last backup prepared today/],
  ["cancelled", /^No backup made yet/]
])("describes the last backup after a save that is %s", async (saveResult, expectedText) => {
  const library = await renderBackupScreen();
  library.adapters.shareSheet.saveCopy = async () => saveResult;

  await pressControl("Export backup");
  await pressControl("Save copy");
  await pressControl("Close");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("counts trashed cards separately in the review", async () => {
  await pickBackup(createTestArchive({ card: { status: "trashed" } }));
  expect(screen.getByText("0 cards, 1 in Trash and 1 photo")).toBeOnTheScreen();
});

it("leaves no file behind when the review is closed", async () => {
  const library = await pickBackup(createTestArchive());
  await pressControl("Close");
  expect(library.disk.listPaths("cache/temporary")).toEqual([]);
});

it("shows the cause under the message for an invalid backup", async () => {
  await pickBackup(createTestArchive({ formatVersion: 2 }));
  expect(screen.getByLabelText("This isn't a valid backup")).toHaveTextContent(
    /It was made by a newer version of Paperwren\./
  );
});

it("shows the storage message and imports nothing when the disk fills", async () => {
  const library = await pickBackup(createTestArchive());
  library.disk.isFull = true;

  await pressControl("Restore 1 card");

  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  expect(await listStoredCards(library)).toHaveLength(1);
});
