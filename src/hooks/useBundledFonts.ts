import Ionicons from "@expo/vector-icons/Ionicons";
import { GreatVibes_400Regular } from "@expo-google-fonts/great-vibes/400Regular";
import { Lora_400Regular } from "@expo-google-fonts/lora/400Regular";
import { Lora_400Regular_Italic } from "@expo-google-fonts/lora/400Regular_Italic";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_900Black } from "@expo-google-fonts/nunito/900Black";
import { PlayfairDisplay_700Bold } from "@expo-google-fonts/playfair-display/700Bold";
import { useFonts, type FontSource } from "expo-font";

import type { CardFont } from "../types/catalog";

// Android registers only the normal style of a font loaded at run time, so each face is its own
// family and no style sets fontWeight or fontStyle.
const FONT_SOURCES: Record<CardFont | "Nunito-Bold", FontSource> = {
  "PlayfairDisplay-Bold": PlayfairDisplay_700Bold,
  "Lora-Regular": Lora_400Regular,
  "Lora-Italic": Lora_400Regular_Italic,
  "GreatVibes-Regular": GreatVibes_400Regular,
  "Nunito-SemiBold": Nunito_600SemiBold,
  "Nunito-Bold": Nunito_700Bold,
  "Nunito-Black": Nunito_900Black
};

/** Returns whether the fonts are loaded. Throws a load error to the nearest error boundary. */
export function useBundledFonts(): boolean {
  const [areFontsLoaded, error] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  if (error) {
    throw error;
  }
  return areFontsLoaded;
}
