import { registerRootComponent } from "expo";

import { ContactSheet } from "./contactSheet/ContactSheet";

const query = new URLSearchParams(window.location.search);

registerRootComponent(() => <ContactSheet query={query} />);
