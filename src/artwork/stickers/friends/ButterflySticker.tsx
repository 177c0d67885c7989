import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { repeatPath } from "../../paths/placement";
import { buildCirclePath } from "../../paths/shapes";
import { MIRRORED_PAIR } from "../../paths/symmetry";

const HINDWING_PATH = "M3 2C40-6 74 10 72 42C70 62 54 66 48 78C20 80 6 46 3 2Z";
const HINDWING_MARK_PATH = "M12 14C34 14 58 28 54 46C42 66 20 46 12 14Z";
const FOREWING_PATH = "M3-6C16-48 54-80 84-72C98-62 86-40 84-24C78 4 40 12 3 6Z";
const FOREWING_MARK_PATH = "M10-4C24-36 50-58 66-54C74-44 70-26 62-16C50-4 30-2 10-4Z";
const VEINS_PATH = "M10-4L60-46M30-20L64-26M30-20L42-44";
const ANTENNA_PATH = "M2-34C6-54 14-70 23-66C28-62 23-56 20-59";
const BODY_PATH = "M0-40C12-40 12-26 6-22C14-6 8 36 0 52C-8 36-14-6-6-22C-12-26-12-40 0-40Z";
const BODY_BANDS_PATH = "M-5 4H5M-5 15H5M-3 26H3";

const SPOT_PLACEMENTS = [
  { x: 78, y: -62 },
  { x: 78, y: -44, scale: 0.8 },
  { x: 74, y: -24, scale: 0.8 },
  { x: 62, y: -7, scale: 0.7 }
];

export function ButterflySticker({ colors }: StickerArtProps): ReactNode {
  return (
    <G transform="rotate(-10)">
      <Path d={repeatPath(HINDWING_PATH, MIRRORED_PAIR)} fill={colors.gold.base} />
      <Path d={repeatPath(HINDWING_MARK_PATH, MIRRORED_PAIR)} fill={colors.gold.pale} />
      <Path d={repeatPath(FOREWING_PATH, MIRRORED_PAIR)} fill={colors.petal.base} />
      <Path d={repeatPath(FOREWING_MARK_PATH, MIRRORED_PAIR)} fill={colors.petal.light} />
      <RoundStroke
        d={repeatPath(VEINS_PATH, MIRRORED_PAIR)}
        stroke={colors.petal.dark}
        strokeWidth={2}
      />
      <Path
        d={repeatPath(repeatPath(buildCirclePath(0, 0, 4.2), SPOT_PLACEMENTS), MIRRORED_PAIR)}
        fill={colors.white}
      />
      <Path d={repeatPath(buildCirclePath(42, 41, 7), MIRRORED_PAIR)} fill={colors.foliage.base} />
      <RoundStroke
        d={repeatPath(ANTENNA_PATH, MIRRORED_PAIR)}
        stroke={colors.foliage.dark}
        strokeWidth={3}
      />
      <Path d={BODY_PATH} fill={colors.foliage.deep} />
      <RoundStroke d={BODY_BANDS_PATH} stroke={colors.foliage.light} strokeWidth={2.5} />
    </G>
  );
}
