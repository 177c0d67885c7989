import type { CardFont } from "../../src/types/catalog";

const FONT_PACKAGES = "node_modules/@expo-google-fonts";

export const CARD_FONT_PATHS: Record<CardFont, string> = {
  "PlayfairDisplay-Bold": `${FONT_PACKAGES}/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf`,
  "Lora-Regular": `${FONT_PACKAGES}/lora/400Regular/Lora_400Regular.ttf`,
  "Lora-Italic": `${FONT_PACKAGES}/lora/400Regular_Italic/Lora_400Regular_Italic.ttf`,
  "GreatVibes-Regular": `${FONT_PACKAGES}/great-vibes/400Regular/GreatVibes_400Regular.ttf`,
  "Nunito-Black": `${FONT_PACKAGES}/nunito/900Black/Nunito_900Black.ttf`,
  "Nunito-SemiBold": `${FONT_PACKAGES}/nunito/600SemiBold/Nunito_600SemiBold.ttf`
};
