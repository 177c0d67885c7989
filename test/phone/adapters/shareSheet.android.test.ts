import { saveDocuments } from "@react-native-documents/picker";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";

import { fileStore } from "../../../src/adapters/fileStore";
import { shareSheet } from "../../../src/adapters/shareSheet";

jest.mock("@react-native-documents/picker", () => ({
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" }
}));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const file = { path: "cache/temporary/For Zoë.pdf", mimeType: "application/pdf" };

it("saves a copy through the save dialog", async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);
  await shareSheet.saveCopy(file);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: [fileStore.getUri(file.path)],
    fileName: "For Zoë.pdf",
    mimeType: file.mimeType
  });
});

it("reports a cancelled save dialog as a result", async () => {
  saveDocuments.mockRejectedValue({ code: "OPERATION_CANCELED" });
  expect(await shareSheet.saveCopy(file)).toBe("cancelled");
});

it("rejects when the save dialog resolves with an error", async () => {
  saveDocuments.mockResolvedValue([{ error: "ENOSPC" }]);
  await expect(shareSheet.saveCopy(file)).rejects.toThrow("ENOSPC");
});

it("opens a file with a view intent that grants read access", async () => {
  await shareSheet.openFile(file);
  expect(startActivityAsync).toHaveBeenCalledWith(
    "android.intent.action.VIEW",
    expect.objectContaining({ type: file.mimeType, flags: 1 })
  );
});

it("falls back to the share sheet when no app views the file", async () => {
  startActivityAsync.mockRejectedValueOnce(new Error("No Activity found"));
  await shareSheet.openFile(file);
  expect(shareAsync).toHaveBeenCalledWith(fileStore.getUri(file.path), { mimeType: file.mimeType });
});
