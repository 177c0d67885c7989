import type { BackgroundArt } from "../../../types/artwork";

export const invitationBackgrounds: Record<string, BackgroundArt> = {};
