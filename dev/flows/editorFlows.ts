import {
  chooseOption,
  fillField,
  getButton,
  getInput,
  openCard,
  openTab,
  pickFile,
  pressButton,
  setFault,
  startCard,
  tapControl
} from "./appDriver";
import type { Flow } from "./flow";
import { LONGEST_MESSAGE } from "../samples/sampleText";

export const editorFlows: Record<string, Flow> = {
  async "editor text"(page, visitState) {
    await page.goto("/?samples=2");
    await openCard(page, "For Maya");
    await chooseOption(page, "Message");
    await visitState("editor-text", "Need ideas?");
    await pressButton(page, "Need ideas?");
    await visitState("editor-ideas", "Playful");
    await pressButton(page, "Close");
    await fillField(page, "Recipient", "Maya and every single one of her wonderful cousins");
    await visitState("editor-text-limit", "Limit is 40");
    await pressButton(page, "Undo");
    await pressButton(page, "Add more people");
    await getInput(page, "Names, one per line").fill("Noor\nAna, Leo and Mia\nGrandpa Joe");
    await visitState("editor-recipients", "3 names");
    await getInput(page, "Names, one per line").fill(
      "Noor\nEveryone from the Tuesday evening pottery class"
    );
    await visitState("editor-recipients-error", "Line 2");
    await pressButton(page, "Close");
    await visitState("editor-recipients-discard", "Discard these changes?");
    await pressButton(page, "Discard changes");
    await fillField(page, "Message", LONGEST_MESSAGE);
    await openTab(page, "Size");
    await chooseOption(page, /^Square/);
    await openTab(page, "Text");
    await visitState("editor-overflow", "Text is cut off");
    await setFault(page, "fail=write");
    await fillField(page, "Message", "So glad there’s a you.");
    await visitState("editor-save-failed", "Not saved");
    await pressButton(page, "Back");
    await visitState("editor-unsaved-changes", "Leave anyway");
  },

  async "editor look"(page, visitState) {
    await page.goto("/?samples=2");
    await openCard(page, "For Maya");
    await openTab(page, "Style");
    await visitState("editor-style", "Flowing");
    await openTab(page, "Size");
    await visitState("editor-size", "Letter");
    await openTab(page, "Decor");
    await chooseOption(page, "Arrange");
    await visitState("editor-decor-no-stickers", "Add a sticker first");
    await chooseOption(page, "Stickers");
    await tapControl(page.getByRole("switch", { name: "Safe margin" }));
    await pressButton(page, "Add Balloon sticker");
    await chooseOption(page, "Love");
    await pressButton(page, "Add Heart sticker");
    await visitState("editor-decor-stickers", "Saved");
    await chooseOption(page, "Arrange");
    await pressButton(page, "Rotate right");
    await visitState("editor-decor-arrange", "Saved");
    await tapControl(page.getByRole("switch", { name: "Safe margin" }));
    await chooseOption(page, "Frames");
    await tapControl(page.getByRole("radiogroup", { name: "Frame" }).getByRole("radio").nth(2));
    await visitState("editor-decor-frames", "Saved");
    await pressButton(page, "Preview");
    await visitState("preview-margin-warning", "outside the safe margin");
  },

  async "editor sticker limit"(page, visitState) {
    await page.goto("/");
    await startCard(page, /^Blank/);
    await openTab(page, "Decor");
    await getButton(page, "Add Balloon sticker").click({ clickCount: 51 });
    await visitState("editor-sticker-limit", "up to 50 stickers");
  },

  async "editor event and photo"(page, visitState) {
    await page.goto("/?samples=3");
    await openCard(page, "Garden supper");
    await openTab(page, "Event");
    await visitState("editor-event", "When and where");
    await pressButton(page, /^Change date/);
    await visitState("editor-event-date", "Event date");
    await pressButton(page, "Close");
    await pressButton(page, /^Change time/);
    await visitState("editor-event-time", "Event time");
    await pressButton(page, "Close");
    await openTab(page, "Photo");
    await visitState("editor-photo-empty", "Add photo");
    await setFault(page, "stall=decode");
    await pickFile(page, "Add photo", "package.json");
    await visitState("editor-photo-importing", "Adding your photo");
    await setFault(page, null);
    await visitState("editor-photo-error", "This image couldn't be opened");
    await pressButton(page, "Back");
    await openCard(page, "Zoë turns thirty");
    await openTab(page, "Photo");
    await visitState("editor-photo", "Replace photo");
    await pressButton(page, "Back");
    await startCard(page, /^Blank/);
    await visitState("editor-blank", "Your words go here");
    await openTab(page, "Event");
    await visitState("editor-event-empty", "Add a date");
  }
};
