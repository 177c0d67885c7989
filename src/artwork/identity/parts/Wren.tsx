import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import {
  WREN_BEAK_PATH,
  WREN_EYE_PATH,
  WREN_EYEBROW_PATH,
  WREN_LEGS_PATH,
  WREN_OUTLINE_PATH
} from "./wrenPaths";
import { mixColors } from "../../artColors";
import { RoundStroke } from "../../motifs/RoundStroke";
import { formatTransform, type Placement, repeatPath } from "../../paths/placement";
import { getIdentityColors } from "../identityColors";

const LOWER_BEAK_PATH = "M69-35L98-39L69-29Z";
const UPPER_BODY_PATH =
  "M69-41L57-55L35-61L14-52L0-31L-38-15L-44-80L-64-84L-82-70L-62 12L-58 22L27-13L50-23L69-29Z";
const LIT_FACETS_PATH =
  "M69-41L57-55L35-61L14-52L36-43ZM0-31L27-13L-14-8L-38-15ZM-38-15L-44-80L-64-84L-50-2Z";
const SHADED_FACETS_PATH = "M0-31L36-43L27-13ZM-38-15L-14-8L-58 22L-62 12Z";
const TAIL_BARS_PATH =
  "M-43.1-70L-62-72L-79.5-60L-78.3-55L-61.1-67L-42.6-65ZM-41.7-55L-59.2-56L-75.9-45L-74.7-40L-58.4-51L-41.2-50ZM-40.3-40L-56.5-40L-72.2-30L-71-25L-55.6-35L-39.8-35Z";
const BREAST_PATH = "M69-29L50-23L27-13L29 16L43 51L64 24L71-7Z";
const THROAT_PATH = "M69-29L50-23L27-13L71-7Z";
const BREAST_FOLD_PATH = "M27-13L64 24L43 51L29 16Z";
const BELLY_PATH = "M29 16L11 64L-25 59L-51 39L-58 22Z";
const FLANK_PATH = "M4 36L-25 59L-51 39L-58 22Z";
const WING_PATH = "M27-13L31 16L6 38L-28 38L-70 24L-14-8Z";
const WING_FOLD_PATH = "M27-13L31 16L-70 24Z";
const WING_TOP_PATH = "M27-13L-70 24L-14-8Z";
const WING_FLAP_PATH = "M27-13L31 16L6 38L-4 12Z";
const WING_FLAP_LIGHT_PATH = "M27-13L6 38L-4 12Z";
const WING_SPOT_PATH = "M0-3.4L2.6 0L0 3.4L-2.6 0Z";

const WING_SPOT_PLACEMENTS = [
  { x: -12, y: 28, rotation: -10 },
  { x: -24, y: 29, scale: 0.9, rotation: -10 },
  { x: -36, y: 28, scale: 0.75, rotation: -10 }
];

/** The folded-paper wren, facing right. Fits in ±100; its feet are centered on (11, 86). */
export function Wren({ placement }: { placement: Placement }): ReactNode {
  const { brand } = getIdentityColors();
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke d={WREN_LEGS_PATH} stroke={brand.accent.base} strokeWidth={4} />
      <Path d={WREN_BEAK_PATH} fill={brand.accent.base} />
      <Path d={LOWER_BEAK_PATH} fill={brand.accent.deep} />
      <Path d={WREN_OUTLINE_PATH} fill={brand.secondary.base} />
      <Path d={UPPER_BODY_PATH} fill={brand.primary.base} />
      <Path d={LIT_FACETS_PATH} fill={mixColors(brand.primary.base, brand.secondary.base, 0.36)} />
      <Path d={SHADED_FACETS_PATH} fill={brand.primary.dark} />
      <Path d={TAIL_BARS_PATH} fill={brand.black} />
      <Path d={BREAST_PATH} fill={brand.secondary.light} />
      <Path d={THROAT_PATH} fill={brand.secondary.pale} />
      <Path d={BREAST_FOLD_PATH} fill={brand.secondary.base} fillOpacity={0.55} />
      <Path d={BELLY_PATH} fill={brand.secondary.dark} />
      <Path d={FLANK_PATH} fill={mixColors(brand.secondary.dark, brand.primary.base, 0.35)} />
      <Path d={WING_PATH} fill={brand.black} />
      <Path d={WING_FOLD_PATH} fill={brand.primary.deep} />
      <Path d={WING_TOP_PATH} fill={brand.primary.base} />
      <Path d={WING_FLAP_PATH} fill={brand.accent.base} />
      <Path d={WING_FLAP_LIGHT_PATH} fill={brand.accent.light} />
      <Path d={repeatPath(WING_SPOT_PATH, WING_SPOT_PLACEMENTS)} fill={brand.secondary.pale} />
      <Path d={WREN_EYEBROW_PATH} fill={brand.white} />
      <Path d={WREN_EYE_PATH} fill={brand.black} />
      <Circle cx={50.6} cy={-35.6} r={1.5} fill={brand.white} />
    </G>
  );
}
