import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { Blossoms } from "../../motifs/botanical/Blossoms";
import { createLightRamp } from "../../motifs/botanical/derivedRamps";
import { getRedRamp } from "../../motifs/redRamp";
import { RoundStroke } from "../../motifs/RoundStroke";
import { repeatPath } from "../../paths/placement";

const FRUIT_PATH = "M0-50C40-68 80-44 74 0C68 44 24 94 0 94C-24 94-68 44-74 0C-80-44-40-68 0-50Z";
const LIT_SIDE_PATH =
  "M0-50C18-58 36-58 49-51C72-10 40 56-14 90C-38 76-69 36-74 0C-80-44-40-68 0-50Z";
const SEED_PATH = "M0-6C5 0 4 6 0 6C-4 6-5 0 0-6Z";
const HIGHLIGHT_PATH = "M-58 6Q-66-20-54-34";
const STALK_PATH = "M0-54Q-2-78 12-90";
const CALYX_PATH =
  "M0-64C-14-78-34-76-42-72L-28-60C-46-60-60-50-64-40C-50-36-38-38-28-42C-34-32-32-22-28-14C-16-18-8-26-4-34C-2-24 6-16 16-12C22-22 22-32 18-42C32-34 48-34 62-40C54-52 42-58 28-60L40-72C26-78 10-74 0-64Z";
const CALYX_VEINS_PATH = "M-46-45L0-56L44-44M-22-27L0-56L12-25";

const BLOSSOM_PLACEMENTS = [{ x: 64, y: -56, scale: 0.3 }];
const SEED_PLACEMENTS = [
  { x: -36, y: 2, rotation: -12 },
  { x: -6, y: 4 },
  { x: 24, y: 4, rotation: 8 },
  { x: 54, y: -4, rotation: 16 },
  { x: -46, y: 30, rotation: -18 },
  { x: -20, y: 32, rotation: -6 },
  { x: 10, y: 32, rotation: 4 },
  { x: 40, y: 30, rotation: 16 },
  { x: -26, y: 58, scale: 0.9, rotation: -14 },
  { x: 0, y: 58, scale: 0.9 },
  { x: 24, y: 56, scale: 0.9, rotation: 14 },
  { x: 0, y: 80, scale: 0.8 }
];

export function StrawberrySticker({ colors }: StickerArtProps): ReactNode {
  const ramp = getRedRamp(colors);
  return (
    <>
      <G transform="rotate(-12)">
        <Path d={FRUIT_PATH} fill={ramp.dark} />
        <Path d={LIT_SIDE_PATH} fill={ramp.base} />
        <Path d={repeatPath(SEED_PATH, SEED_PLACEMENTS)} fill={colors.gold.pale} />
        <RoundStroke d={HIGHLIGHT_PATH} stroke={ramp.light} strokeWidth={7} />
        <RoundStroke d={STALK_PATH} stroke={colors.foliage.dark} strokeWidth={8} />
        <Path d={CALYX_PATH} fill={colors.foliage.base} />
        <RoundStroke d={CALYX_VEINS_PATH} stroke={colors.foliage.light} strokeWidth={2.5} />
      </G>
      <Blossoms placements={BLOSSOM_PLACEMENTS} ramp={createLightRamp(ramp)} colors={colors} />
    </>
  );
}
