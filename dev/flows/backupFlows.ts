import { chooseMenuItem, downloadFile, pickFile, pressButton, setFault } from "./appDriver";
import type { Flow } from "./flow";

export const backupFlows: Record<string, Flow> = {
  async "backup and restore"(page, visitState) {
    await page.goto("/");
    await chooseMenuItem(page, "Backup");
    await visitState("backup-no-cards", "No backup made yet");
    await page.goto("/?samples=14");
    await chooseMenuItem(page, "Backup");
    await visitState("backup", "14 cards");
    await setFault(page, "stall=write");
    await pressButton(page, "Export backup");
    await visitState("backup-busy", "Making your backup");
    await setFault(page, null);
    await visitState("backup-ready", "Your backup is ready");
    const backupPath = await downloadFile(page);
    await pressButton(page, "Close");
    await pickFile(page, "Restore", "package.json");
    await visitState("restore-invalid", "This isn't a valid backup");
    await setFault(page, "stall=decode");
    await pickFile(page, "Choose another file", backupPath);
    await visitState("restore-checking", "Checking the backup");
    await setFault(page, null);
    await visitState("restore-review", "Restore this backup?");
    await setFault(page, "stall=write");
    await pressButton(page, "Restore 14 cards");
    await visitState("restore-busy", "Bringing your cards back");
    await setFault(page, null);
    await visitState("restore-finished", "14 cards restored");
  },

  async "backup with a missing photo"(page, visitState) {
    await page.goto("/?samples=3&missingPhoto");
    await chooseMenuItem(page, "Backup");
    await pressButton(page, "Export backup");
    await visitState("backup-missing-photo", "A photo is missing");
  }
};
