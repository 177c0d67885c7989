import { File } from "expo-file-system";
import { Platform } from "react-native";
import { unzip, zip } from "react-native-zip-archive";

import { archiver } from "../../../src/adapters/archiver";
import { fileStore } from "../../../src/adapters/fileStore";

jest.mock("react-native-zip-archive", () => ({ BEST_SPEED: 1, zip: jest.fn(), unzip: jest.fn() }));

it("passes decoded absolute paths", async () => {
  await archiver.zipDirectory("cache/staging", "cache/Paperwren backup.zip");
  expect(zip).toHaveBeenCalledWith("/mock/cache/staging", "/mock/cache/Paperwren backup.zip", 1);
});

it("extracts nothing for an empty list", async () => {
  await archiver.extractEntries("cache/backup.zip", []);
  expect(unzip).not.toHaveBeenCalled();
});

it("finds an extracted entry whose name has a backslash", async () => {
  unzip.mockImplementation(async (_source, directory) => {
    const extractedName = Platform.select({ ios: "photos\\a.jpg", android: "photos/a.jpg" });
    new File(`file://${directory}`, extractedName).create({ intermediates: true });
  });

  await archiver.extractEntries("cache/backup.zip", [
    { entryName: "photos\\a.jpg", outputPath: "cache/output/0.jpg" }
  ]);

  expect(await fileStore.listFileNames("cache/output")).toEqual(["0.jpg"]);
});
