import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

import { directoryPicker } from "../../../src/adapters/directoryPicker";
import { documentPicker } from "../../../src/adapters/documentPicker";
import { fileStore } from "../../../src/adapters/fileStore";
import { photoPicker } from "../../../src/adapters/photoPicker";
import { writeNativeFile } from "../support/nativeFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const CANCELLED_RESULT = { canceled: true, assets: null };

it("resolves to null when the photo picker is cancelled", async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await photoPicker.pickPhoto()).toBeNull();
});

it("resolves to cancelled when the document picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);
  expect(await documentPicker.pickDocument("cache/backup.zip")).toBe("cancelled");
});

it("removes a picked document only when it is the picker's own copy", async () => {
  const uri = writeNativeFile();
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });

  await documentPicker.pickDocument("cache/backup.zip");

  const [{ copyToCacheDirectory }] = getDocumentAsync.mock.lastCall;
  expect(new File(uri).exists).toBe(!copyToCacheDirectory);
});

it.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "resolves to null when the directory picker rejects with %s",
  async (code) => {
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue({ code });
    expect(await directoryPicker.pickDirectory()).toBeNull();
  }
);

it("moves the photo picker's copy, unchanged, to the temporary directory", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: writeNativeFile("photo"), mimeType: "image/heic" }]
  });

  const { path } = await photoPicker.pickPhoto();

  expect(path).toMatch(/^cache\/temporary\//);
  expect(Buffer.from(await fileStore.readBytes(path)).toString()).toBe("photo");
});
