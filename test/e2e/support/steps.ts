import { readFile } from "node:fs/promises";

import { createPhotoFile } from "./images";
import {
  chooseOption,
  downloadFile,
  getButton,
  openTab,
  pickFile,
  pressButton,
  startCard
} from "../../../dev/flows/appDriver";

export function getCard(page) {
  return page.getByRole("img", { name: /^Card/ });
}

export async function openNewCard(page, tileName) {
  await page.goto("/");
  await startCard(page, tileName);
}

export async function waitForAutosave(page) {
  await page.getByText("Saved", { exact: true }).waitFor();
}

export async function addPhoto(page, file = createPhotoFile()) {
  await openTab(page, "Photo");
  await pickFile(page, "Add photo", file);
  await getButton(page, "Replace photo").waitFor();
}

export async function chooseOutput(page, format, sizeName) {
  await pressButton(page, "Preview");
  await chooseOption(page, new RegExp(`^${format}`));
  await chooseOption(page, sizeName);
}

export async function exportBytes(page) {
  await pressButton(page, "Export");
  return readFile(await downloadFile(page));
}
