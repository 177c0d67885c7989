import { laurel } from "./laurel";
import type { Design } from "../../../types/catalog";

export const congratulationsDesigns: readonly Design[] = [laurel];
