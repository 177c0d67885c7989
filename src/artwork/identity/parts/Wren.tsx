import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import {
  WREN_BEAK_PATH,
  WREN_EYE_PATH,
  WREN_EYEBROW_PATH,
  WREN_LEGS_PATH,
  WREN_OUTLINE_PATH,
  WREN_TAIL_BARS_PATH,
  WREN_WING_PATH
} from "./wrenPaths";
import { mixColors } from "../../artColors";
import { RoundStroke } from "../../motifs/RoundStroke";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { getIdentityColors } from "../identityColors";

const LOWER_BEAK_PATH = "M69-38.5L97-42L69-33Z";
const UPPER_BODY_PATH =
  "M69-44L58-59L36-66L13-58L-4-38L-34-22L-42-76L-63-78L-80-62L-59 8L-55.7 22L27-15L69-33Z";
const LIT_FACETS_PATH =
  "M69-44L58-59L36-66L42-50ZM-4-38L27-15L-14-11L-34-22ZM-34-22L-42-76L-63-78L-48-8ZM27-15L24-46L42-50Z";
const CHEEK_PATH = "M69-44L42-50L27-15L69-33Z";
const RUMP_PATH = "M-34-22L-14-11L-55.7 22L-59 8L-48-8Z";
const BREAST_PATH = "M69-33L27-15L66 25L73-8Z";
const THROAT_PATH = "M69-33L27-15L62-9.7Z";
const BELLY_PATH = "M32 15L11 66L-26 60L-52 38L-55.7 22Z";
const FLANK_PATH = "M7 38L-26 60L-52 38L-55.7 22Z";
const BELLY_FOLD_PATH = "M32 15L44 53L11 66Z";
const WING_FOLD_PATH = "M27-15L32 15L-69 23Z";
const WING_TOP_PATH = "M27-15L-69 23L-14-11Z";
const WING_FLAP_PATH = "M27-15L32.3 15L7 38.3L-4 11Z";
const WING_FLAP_LIGHT_PATH = "M27-15L7 38.3L-4 11Z";
const WING_SPOT_PATH = "M0-3.4L2.6 0L0 3.4L-2.6 0Z";

const WING_SPOT_PLACEMENTS = [
  { x: -11, y: 28, rotation: -10 },
  { x: -23, y: 28.5, scale: 0.9, rotation: -10 },
  { x: -35, y: 27.5, scale: 0.75, rotation: -10 }
];

/** The folded-paper wren, facing right. Fits in ±100; its feet are centered on (11, 86). */
export function Wren({ placement }: { placement: Placement }): ReactNode {
  const { brand } = getIdentityColors();
  const mixBlue = (ratio: number): string =>
    mixColors(brand.primary.base, brand.secondary.dark, ratio);
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke d={WREN_LEGS_PATH} stroke={brand.accent.base} strokeWidth={3.6} />
      <Path d={WREN_BEAK_PATH} fill={brand.accent.base} />
      <Path d={LOWER_BEAK_PATH} fill={brand.accent.deep} />
      <Path d={WREN_OUTLINE_PATH} fill={brand.secondary.base} />
      <Path d={UPPER_BODY_PATH} fill={brand.primary.base} />
      <Path d={LIT_FACETS_PATH} fill={mixBlue(0.42)} />
      <Path d={CHEEK_PATH} fill={mixBlue(0.85)} />
      <Path d={RUMP_PATH} fill={brand.primary.dark} />
      <Path d={WREN_TAIL_BARS_PATH} fill={brand.black} />
      <Path d={BREAST_PATH} fill={brand.secondary.light} />
      <Path d={THROAT_PATH} fill={brand.secondary.pale} />
      <Path d={BELLY_PATH} fill={brand.secondary.dark} />
      <Path d={FLANK_PATH} fill={mixBlue(0.65)} />
      <Path d={BELLY_FOLD_PATH} fill={brand.secondary.dark} fillOpacity={0.45} />
      <Path d={WREN_WING_PATH} fill={brand.black} />
      <Path d={WING_FOLD_PATH} fill={brand.primary.deep} />
      <Path d={WING_TOP_PATH} fill={brand.primary.base} />
      <Path d={WING_FLAP_PATH} fill={brand.accent.base} />
      <Path d={WING_FLAP_LIGHT_PATH} fill={brand.accent.light} />
      <Path d={repeatPath(WING_SPOT_PATH, WING_SPOT_PLACEMENTS)} fill={brand.secondary.pale} />
      <Path d={WREN_EYEBROW_PATH} fill={brand.white} />
      <Path d={WREN_EYE_PATH} fill={brand.black} />
      <Circle cx={50.8} cy={-39.3} r={1.7} fill={brand.white} />
    </G>
  );
}
