import { balloons } from "./balloons";
import { instantPhoto } from "./instantPhoto";
import { layerCake } from "./layerCake";
import { partyAnimals } from "./partyAnimals";
import type { Design } from "../../../types/catalog";

export const birthdayDesigns: readonly Design[] = [balloons, layerCake, partyAnimals, instantPhoto];
