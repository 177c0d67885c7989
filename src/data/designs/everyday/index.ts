import { sharedUmbrella } from "./sharedUmbrella";
import { sunrise } from "./sunrise";
import { windowsill } from "./windowsill";
import type { Design } from "../../../types/catalog";

export const everydayDesigns: readonly Design[] = [sunrise, sharedUmbrella, windowsill];
