import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { createTestCard } from "../support/testCards";
import { listStoredCards } from "../support/testLibrary";
import { pressControl, renderEditor, settleApp, typeText } from "./support/renderApp";

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await settleApp();
}

it("closes an open sheet and stays in the Editor", async () => {
  await renderEditor(createTestCard());
  await pressControl(/^Rename/);
  await pressHardwareBack();
  expect(screen.getByRole("button", { name: "Preview" })).toBeOnTheScreen();
});

it("saves before it leaves the Editor", async () => {
  const library = await renderEditor(createTestCard());
  await typeText("Heading", "Hello");
  await pressHardwareBack();
  expect(await listStoredCards(library)).toMatchObject([{ heading: "Hello" }]);
});
