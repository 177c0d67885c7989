import { getCatalogEntry } from "./getCatalogEntry";
import type { Palette } from "../types/catalog";

export const palettes: readonly Palette[] = [
  {
    id: "peony",
    name: "Peony",
    background: "#FBF1EA",
    primary: "#BE3F55",
    accent: "#E9A441",
    secondary: "#5E8B72",
    text: "#43282B"
  },
  {
    id: "midnight",
    name: "Midnight",
    background: "#17223F",
    primary: "#F0C36A",
    accent: "#E98A7A",
    secondary: "#6F9CC9",
    text: "#F8F1E4"
  },
  {
    id: "meadow",
    name: "Meadow",
    background: "#F4F3E6",
    primary: "#35644B",
    accent: "#E4A93A",
    secondary: "#DB8468",
    text: "#24352B"
  },
  {
    id: "seaside",
    name: "Seaside",
    background: "#E8F1F5",
    primary: "#255E8A",
    accent: "#F08A62",
    secondary: "#74B5AF",
    text: "#1B2F42"
  },
  {
    id: "marigold",
    name: "Marigold",
    background: "#FDEBC4",
    primary: "#BB3E1B",
    accent: "#F2A42F",
    secondary: "#2F7A73",
    text: "#40231A"
  },
  {
    id: "plum",
    name: "Plum",
    background: "#3B1F3F",
    primary: "#F6B3C2",
    accent: "#F2C14E",
    secondary: "#86B8A0",
    text: "#FCEFF3"
  }
];

export function getPalette(id: string): Palette {
  return getCatalogEntry(palettes, id, "Palette");
}
