import { expect, it, vi } from "vitest";

import { saveFilesToDirectory } from "./saveFilesToDirectory";

it("never reuses a name that the directory already has", async () => {
  const directory = { listFileNames: async () => ["Jo.png", "Jo (2).png"], createFile: vi.fn() };
  await saveFilesToDirectory([{ path: "cache/Jo.png" }, { path: "cache/Al.png" }], directory);
  expect(directory.createFile.mock.calls.map(([fileName]) => fileName)).toEqual([
    "Jo (3).png",
    "Al.png"
  ]);
});
