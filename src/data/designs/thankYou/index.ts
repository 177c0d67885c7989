import { lemonBranches } from "./lemonBranches";
import { wildflowers } from "./wildflowers";
import type { Design } from "../../../types/catalog";

export const thankYouDesigns: readonly Design[] = [wildflowers, lemonBranches];
