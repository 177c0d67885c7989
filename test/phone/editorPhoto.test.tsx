import { screen } from "@testing-library/react-native";

import { createFakeJpeg } from "../fakes/fakeImages";
import { createTestCard, createTestPhoto } from "../support/testCards";
import { createTestLibrary } from "../support/testLibrary";
import { pressControl, readAutosavedCard, renderApp, renderEditor } from "./support/renderApp";

const NEW_PHOTO = { bytes: createFakeJpeg({ width: 800, height: 600 }), mimeType: "image/jpeg" };
const cardWithPhoto = createTestCard({
  photoId: "photo-1",
  photoTransform: { x: 0.1, y: 0, scale: 2 }
});

async function renderPhotoTab() {
  const library = await renderEditor(cardWithPhoto, [createTestPhoto()]);
  await pressControl("Photo", "tab");
  return library;
}

async function replacePhoto(choice) {
  const library = await renderPhotoTab();
  library.choices.photo = choice;
  await pressControl("Replace photo");
  return library;
}

it("keeps only the old photo's file after replace, autosave, undo and close", async () => {
  const library = await replacePhoto(NEW_PHOTO);
  await readAutosavedCard(library);

  await pressControl("Undo");
  await pressControl("Back");

  expect(library.disk.listPaths("documents")).toEqual(["documents/photos/photo-1.jpg"]);
});

it("keeps only the new photo's file after replace and close", async () => {
  const library = await replacePhoto(NEW_PHOTO);
  await pressControl("Back");
  const { photoId } = await readAutosavedCard(library);
  expect(photoId).not.toBe("photo-1");
  expect(library.disk.listPaths("documents")).toEqual([`documents/photos/${photoId}.jpg`]);
});

it("changes nothing when the picker is cancelled", async () => {
  expect(await readAutosavedCard(await replacePhoto(null))).toEqual(cardWithPhoto);
});

it("refuses an unreadable image with a message", async () => {
  const library = await replacePhoto({ bytes: Buffer.from("text"), mimeType: "image/jpeg" });
  expect(screen.getByText("This image couldn't be opened")).toBeOnTheScreen();
  expect(await readAutosavedCard(library)).toEqual(cardWithPhoto);
});

it("resets the crop", async () => {
  const library = await renderPhotoTab();
  await pressControl("Reset crop");
  expect((await readAutosavedCard(library)).photoTransform).toEqual({ x: 0, y: 0, scale: 1 });
});

it("reopens the card with the photo that was picked while Android destroyed the activity", async () => {
  const library = await createTestLibrary([createTestCard()]);
  await library.adapters.settingsStore.setItem("photoPickerCardId", "card-1");
  library.choices.pendingPhoto = NEW_PHOTO;

  await renderApp(library);

  expect(screen.getByRole("img", { name: /^Card with a photo/ })).toBeOnTheScreen();
});

it("deletes a removed photo's file when the Editor closes", async () => {
  const library = await renderPhotoTab();
  await pressControl("Remove photo");
  await pressControl("Back");
  expect(library.disk.listPaths("documents")).toEqual([]);
});

it("offers no way out of the Editor while a photo is imported", async () => {
  const library = await renderPhotoTab();
  library.adapters.photoPicker.pickPhoto = () => new Promise(jest.fn());
  await pressControl("Replace photo");
  expect(screen.queryAllByRole("button", { name: /^(Back|Preview)$/ })).toEqual([]);
});
