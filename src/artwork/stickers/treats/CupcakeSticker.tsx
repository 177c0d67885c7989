import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

const LINER_PATH = "M-62 22H62L46 88Q44 96 34 96H-34Q-44 96-46 88Z";
const LINER_PLEATS_PATH = "M-44 38L-34 88M-22 40L-17 89M0 40V89M22 40L17 89M44 38L34 88";
const SPONGE_PATH =
  "M-62 8H62C74 18 68 36 54 34Q44 44 32 36Q22 46 11 38Q0 46-11 38Q-22 46-32 36Q-44 44-54 34C-68 36-74 18-62 8Z";
const FROSTING_PATH =
  "M-58 20C-80 14-74-14-54-16C-60-34-46-44-32-44C-32-62-10-66 4-66C24-66 36-56 34-44C52-42 60-28 54-16C76-12 78 16 58 20Q0 32-58 20Z";
const FROSTING_FOLDS_PATH =
  "M-54-16Q4 2 54-16Q14 16-54-16ZM-32-44Q4-32 34-44Q12-20-32-44ZM-20 25Q44 20 71-2Q74 16 58 20Q20 28-20 25Z";
const SPRINKLES_PATH = "M-54 2L-47 6M-22 10L-14 8M22 8L29 4M-36-26L-30-22M22-22L29-26M-14-50L-8-47";
const CHERRY_STEM_PATH = "M3-82Q6-93 17-95";

const PEARL_PLACEMENTS = [
  { x: -36, y: 12 },
  { x: 4, y: 13 },
  { x: 48, y: -2 },
  { x: -6, y: -18 },
  { x: 18, y: -48 }
];

export function CupcakeSticker({ colors }: StickerArtProps): ReactNode {
  const ramp = colors.red;
  return (
    <>
      <Path d={LINER_PATH} fill={colors.foliage.base} />
      <RoundStroke d={LINER_PLEATS_PATH} stroke={colors.foliage.light} strokeWidth={5} />
      <Path d={SPONGE_PATH} fill={colors.amber.base} />
      <Path d={FROSTING_PATH} fill={ramp.light} />
      <Path d={FROSTING_FOLDS_PATH} fill={ramp.base} />
      <RoundStroke d={SPRINKLES_PATH} stroke={colors.white} strokeWidth={4} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 3.2), PEARL_PLACEMENTS)}
        fill={colors.amber.light}
      />
      <RoundStroke d={CHERRY_STEM_PATH} stroke={colors.foliage.dark} strokeWidth={3} />
      <Circle cx={1} cy={-71} r={15} fill={ramp.dark} />
      <Circle cx={-4} cy={-76} r={4} fill={ramp.pale} />
    </>
  );
}
