import type { BackgroundArt } from "../../../types/artwork";

export const congratulationsBackgrounds: Record<string, BackgroundArt> = {};
