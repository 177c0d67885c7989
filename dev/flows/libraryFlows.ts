import {
  chooseCardAction,
  chooseMenuItem,
  getInput,
  openTab,
  pressButton,
  setFault,
  tapControl
} from "./appDriver";
import type { Flow } from "./flow";

export const libraryFlows: Record<string, Flow> = {
  async "first launch"(page, visitState) {
    await page.goto("/?stall=open");
    await visitState("launch-loading", page.getByRole("progressbar"));
    await setFault(page, "fail=open");
    await visitState("launch-error", "Couldn’t open your cards");
    await setFault(page, null);
    await pressButton(page, "Try again");
    await visitState("library-empty", "No cards yet");
    await pressButton(page, "Create");
    await visitState("picker", "Balloons");
    await openTab(page, "Congratulations");
    await visitState("picker-category", "Laurel");
    await setFault(page, "fail=write");
    await pressButton(page, /^Blank/);
    await visitState("picker-storage-error", "Free some space");
    await pressButton(page, "Back");
    await setFault(page, "fail=render");
    await pressButton(page, "Create");
    await visitState("error-boundary", "Something went wrong");
  },

  async "library management"(page, visitState) {
    await page.goto("/?samples=14");
    await visitState("library", "For Maya");
    await getInput(page, "Search").fill("zoe");
    await page.getByText("For Maya").waitFor({ state: "hidden" });
    await visitState("library-search", "Zoë turns thirty");
    await getInput(page, "Search").fill("giraffe");
    await visitState("library-no-results", "No matches");
    await pressButton(page, "Clear search");
    await pressButton(page, "Options for For Maya");
    await visitState("library-card-menu", "Duplicate");
    await pressButton(page, "Rename");
    await visitState("library-rename", "Rename card");
    await getInput(page, "Title").clear();
    await visitState("library-rename-empty", "Give the card a title.");
    await getInput(page, "Title").fill("Maya’s birthday");
    await pressButton(page, "Close");
    await visitState("library-rename-discard", "Discard the new title?");
    await pressButton(page, "Discard");
    await pressButton(page, "Menu");
    await visitState("library-menu", "Select cards");
    await pressButton(page, "Select cards");
    await tapControl(page.getByRole("checkbox").first());
    await visitState("library-selection", "1 selected");
    await pressButton(page, "Move to Trash");
    await visitState("library-undo-toast", "moved to Trash");
    await chooseCardAction(page, "Garden supper", "Duplicate");
    await visitState("library-duplicated", "The copy is");
    await chooseMenuItem(page, "About");
    await visitState("about", "Version");
    await pressButton(page, "Font licenses");
    await visitState("about-licenses", "Copyright 2017");
  },

  async trash(page, visitState) {
    await page.goto("/?samples=4");
    for (const title of ["For Maya", "Garden supper", "Zoë turns thirty", "Wedding thanks"]) {
      await chooseCardAction(page, title, "Move to Trash");
      await pressButton(page, "Dismiss");
    }
    await setFault(page, "fail=read");
    await pressButton(page, "Trash");
    await visitState("trash-error", "Couldn’t open Trash");
    await setFault(page, null);
    await pressButton(page, "Try again");
    await visitState("trash", "Trashed today");
    await pressButton(page, "Restore Wedding thanks");
    await visitState("trash-restored", "is back in your cards");
    await pressButton(page, "Dismiss");
    await pressButton(page, "Empty Trash");
    await visitState("trash-confirmation", "Empty Trash?");
    await pressButton(page, "Delete 3 cards");
    await page.getByRole("dialog").waitFor({ state: "hidden" });
    await visitState("trash-empty", "Trash is empty");
  }
};
