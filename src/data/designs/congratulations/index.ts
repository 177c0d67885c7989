import { laurel } from "./laurel";
import { moonMobile } from "./moonMobile";
import type { Design } from "../../../types/catalog";

export const congratulationsDesigns: readonly Design[] = [laurel, moonMobile];
