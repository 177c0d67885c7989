import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "./App";
import { createDeviceAdapters } from "./src/adapters/createDeviceAdapters";

void preventAutoHideAsync();

const adapters = createDeviceAdapters();

registerRootComponent(() => createElement(App, { adapters }));
