import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { getIdentityColors } from "./identityColors";
import { IllustrationSvg } from "./parts/IllustrationSvg";
import { Wren } from "./parts/Wren";
import { RoundStroke } from "../motifs/RoundStroke";
import { repeatPath } from "../paths/placement";

const FLAP_PATH = "M-125 10L0-80L125 10V150H-125Z";
const STEMS_PATH = "M0 100V-70M-6 100Q-50 40-66-30";
const PETAL_PATH = "M0 0C-30-20-20-48 0-48C20-48 30-20 0 0Z";
const POCKET_PATH = "M-125 10L0 96L125 10V160H-125Z";

const SPARKLE_PLACEMENTS = [
  { x: -166, y: -70, scale: 1.5 },
  { x: 150, y: -120, scale: 1.8 },
  { x: 178, y: 40, scale: 1.1 }
];
const PETAL_PLACEMENTS = [
  { x: 0, y: -80 },
  { x: 0, y: -80, rotation: 72 },
  { x: 0, y: -80, rotation: 144 },
  { x: 0, y: -80, rotation: 216 },
  { x: 0, y: -80, rotation: 288 }
];

/** An open envelope of flowers, with the wren perched on its corner. */
export function EmptyLibraryIllustration({ size }: { size: number }): ReactNode {
  const { brand, peony } = getIdentityColors();
  return (
    <IllustrationSvg size={size} sparkles={SPARKLE_PLACEMENTS}>
      <Path d={FLAP_PATH} fill={brand.secondary.dark} />
      <RoundStroke d={STEMS_PATH} stroke={peony.foliage.base} strokeWidth={5} />
      <Path d={repeatPath(PETAL_PATH, PETAL_PLACEMENTS)} fill={peony.petal.base} />
      <Path d={POCKET_PATH} fill={brand.secondary.base} />
      <Wren placement={{ x: 122, y: -34, scale: 0.52, isMirrored: true }} />
    </IllustrationSvg>
  );
}
