import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type StrawberriesProps = { placements: readonly Placement[]; colors: ArtColors };

const FRUIT_PATH = "M0-50C40-68 80-44 74 0C68 44 24 94 0 94C-24 94-68 44-74 0C-80-44-40-68 0-50Z";
const LIT_SIDE_PATH =
  "M0-50C18-58 36-58 49-51C72-10 40 56-14 90C-38 76-69 36-74 0C-80-44-40-68 0-50Z";
const SEED_PATH = "M0-6Q7 6 0 6Q-7 6 0-6Z";
const HIGHLIGHT_PATH = "M-58 10C-70-10-66-32-52-38C-58-24-60-10-58 10Z";
const STALK_PATH = "M-4-56Q-6-80 9-93Q17-94 15-87Q3-76 4-56Z";
const CALYX_PATH =
  "M0-64C-14-78-34-76-42-72L-28-60C-46-60-60-50-64-40C-50-36-38-38-28-42C-34-32-32-22-28-14C-16-18-8-26-4-34C-2-24 6-16 16-12C22-22 22-32 18-42C32-34 48-34 62-40C54-52 42-58 28-60L40-72C26-78 10-74 0-64Z";
const CALYX_VEINS_PATH = "M-48-44L0-58L46-43L3-53L13-23L-1-51L-23-25L-4-54Z";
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

/** One strawberry centered on each placement, 150 wide and 188 tall with its stalk up. */
export function Strawberries({ placements, colors }: StrawberriesProps): ReactNode {
  const ramp = colors.red;
  return (
    <>
      <Path d={repeatPath(FRUIT_PATH, placements)} fill={ramp.dark} />
      <Path d={repeatPath(LIT_SIDE_PATH, placements)} fill={ramp.base} />
      <Path
        d={repeatPath(repeatPath(SEED_PATH, SEED_PLACEMENTS), placements)}
        fill={colors.yellow.pale}
      />
      <Path d={repeatPath(HIGHLIGHT_PATH, placements)} fill={ramp.light} />
      <Path d={repeatPath(STALK_PATH, placements)} fill={colors.foliage.dark} />
      <Path d={repeatPath(CALYX_PATH, placements)} fill={colors.foliage.base} />
      <Path d={repeatPath(CALYX_VEINS_PATH, placements)} fill={colors.foliage.light} />
    </>
  );
}
