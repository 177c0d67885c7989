import type { Design } from "../../../types/catalog";

export const everydayDesigns: readonly Design[] = [];
