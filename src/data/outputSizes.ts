import type { SizeKey } from "../types/card";
import type { OutputSize } from "../types/catalog";

const outputSizesByKey: Record<SizeKey, OutputSize> = {
  square: {
    key: "square",
    name: "Square",
    pixels: { width: 1080, height: 1080 },
    millimeters: { width: 100, height: 100 },
    displayUnit: "mm",
    isPaper: false
  },
  portrait: {
    key: "portrait",
    name: "Portrait",
    pixels: { width: 1080, height: 1350 },
    millimeters: { width: 120, height: 150 },
    displayUnit: "mm",
    isPaper: false
  },
  a5: {
    key: "a5",
    name: "A5",
    pixels: { width: 1748, height: 2480 },
    millimeters: { width: 148, height: 210 },
    displayUnit: "mm",
    isPaper: true
  },
  a4: {
    key: "a4",
    name: "A4",
    pixels: { width: 2480, height: 3508 },
    millimeters: { width: 210, height: 297 },
    displayUnit: "mm",
    isPaper: true
  },
  letter: {
    key: "letter",
    name: "Letter",
    pixels: { width: 2550, height: 3300 },
    millimeters: { width: 215.9, height: 279.4 },
    displayUnit: "in",
    isPaper: true
  }
};

export const outputSizes: readonly OutputSize[] = Object.values(outputSizesByKey);

export const sizeKeys: readonly SizeKey[] = outputSizes.map((outputSize) => outputSize.key);

export function getOutputSize(sizeKey: SizeKey): OutputSize {
  return outputSizesByKey[sizeKey];
}
