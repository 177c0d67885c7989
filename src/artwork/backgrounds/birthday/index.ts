import type { BackgroundArt } from "../../../types/artwork";

export const birthdayBackgrounds: Record<string, BackgroundArt> = {};
