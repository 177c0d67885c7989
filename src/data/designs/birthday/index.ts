import { balloons } from "./balloons";
import { layerCake } from "./layerCake";
import type { Design } from "../../../types/catalog";

export const birthdayDesigns: readonly Design[] = [balloons, layerCake];
