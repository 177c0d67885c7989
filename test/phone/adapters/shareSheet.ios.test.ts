import { shareAsync } from "expo-sharing";

import { shareSheet } from "../../../src/adapters/shareSheet";

jest.mock("@react-native-documents/picker", () => ({}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const file = { path: "cache/temporary/Card.png", mimeType: "image/png" };

it.each(["saveCopy", "openFile", "shareFile"])(
  "opens the share sheet for %s",
  async (methodName) => {
    await shareSheet[methodName](file);
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*Card\.png$/), {
      mimeType: "image/png"
    });
  }
);

it("reports the outcome of a save as unknown", async () => {
  expect(await shareSheet.saveCopy(file)).toBe("unknown");
});
