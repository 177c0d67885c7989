import { decoToast } from "./decoToast";
import { laurel } from "./laurel";
import { moonMobile } from "./moonMobile";
import { newHome } from "./newHome";
import type { Design } from "../../../types/catalog";

export const congratulationsDesigns: readonly Design[] = [laurel, newHome, moonMobile, decoToast];
