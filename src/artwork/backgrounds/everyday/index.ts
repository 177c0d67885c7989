import type { BackgroundArt } from "../../../types/artwork";

export const everydayBackgrounds: Record<string, BackgroundArt> = {};
