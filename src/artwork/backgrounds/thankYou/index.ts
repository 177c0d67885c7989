import type { BackgroundArt } from "../../../types/artwork";

export const thankYouBackgrounds: Record<string, BackgroundArt> = {};
