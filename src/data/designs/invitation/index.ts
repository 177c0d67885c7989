import { gardenSupper } from "./gardenSupper";
import { mirrorBall } from "./mirrorBall";
import { picnic } from "./picnic";
import type { Design } from "../../../types/catalog";

export const invitationDesigns: readonly Design[] = [gardenSupper, mirrorBall, picnic];
