import { registerRootComponent } from "expo";

import { App } from "../App";
import { createBrowserAdapters } from "./adapters/createBrowserAdapters";
import { ContactSheet } from "./contactSheet/ContactSheet";
import { seedSampleCards } from "./samples/seedSampleCards";
import { PHOTO_DIRECTORY } from "../src/services/files/storagePaths";

const query = new URLSearchParams(window.location.search);

async function startApp(): Promise<void> {
  const adapters = await createBrowserAdapters();
  if (query.has("samples")) {
    await seedSampleCards(adapters, Number(query.get("samples")));
  }
  if (query.has("missingPhoto")) {
    await adapters.fileStore.deletePath(PHOTO_DIRECTORY);
  }
  registerRootComponent(() => <App adapters={adapters} />);
}

if (query.has("sheet")) {
  registerRootComponent(() => <ContactSheet query={query} />);
} else {
  void startApp();
}
