import { balloons } from "./balloons";
import type { Design } from "../../../types/catalog";

export const birthdayDesigns: readonly Design[] = [balloons];
