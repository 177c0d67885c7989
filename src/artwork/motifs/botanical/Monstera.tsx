import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildSymmetricPath } from "../../paths/repeatPath";
import { buildStalksPath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type MonsteraProps = { placement: Placement; ramp: ColorRamp };

const HALF_LEAF_PATH =
  "M-.5 0C10 22 44 26 62 4C48 0 34-4 24-12C22-16 26-18 30-16C42-11 56-8 68-7C74-18 76-28 76-38C58-34 40-34 26-38C22-41 24-45 29-45C44-44 60-45 75-50C74-64 70-76 65-85C52-75 38-69 24-68C19-69 19-73 23-75C36-79 48-85 59-95C52-106 46-112 39-118C33-108 26-101 18-97C14-97 13-100 15-103C21-109 27-116 31-124C20-132 8-138-.5-150Z";
const HALF_VEINS_PATH = "M0 0V-130M0-16Q30-22 58-23M0-42Q28-56 56-62M0-72Q22-86 40-98";
const LEAF_PLACEMENTS = [
  { x: -66, y: -172, rotation: -42, scale: 0.86 },
  { x: 50, y: -150, rotation: 44, scale: 0.8 },
  { x: 0, y: -232, rotation: 2, scale: 0.98 },
  { x: -46, y: -78, rotation: -76, scale: 0.7 },
  { x: 14, y: -62, rotation: 26, scale: 0.6 }
];

/** Five split leaves, 320 wide and 380 tall. Their stalks meet at the origin. */
export function Monstera({ placement, ramp }: MonsteraProps): ReactNode {
  const stalksPath = buildStalksPath(LEAF_PLACEMENTS, 8);
  const veinsPath = buildSymmetricPath(HALF_VEINS_PATH);
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke d={stalksPath} stroke={ramp.dark} strokeWidth={5.5} />
      {LEAF_PLACEMENTS.map((leaf, index) => (
        <G key={leaf.x} transform={formatTransform(leaf)}>
          <Path d={HALF_LEAF_PATH} fill={mixColors(ramp.dark, ramp.light, 0.15 * index)} />
          <Path
            d={HALF_LEAF_PATH}
            transform="scale(-1 1)"
            fill={mixColors(ramp.base, ramp.light, 0.2 * index)}
          />
          <RoundStroke d={veinsPath} stroke={ramp.pale} strokeOpacity={0.7} strokeWidth={1.8} />
        </G>
      ))}
    </G>
  );
}
