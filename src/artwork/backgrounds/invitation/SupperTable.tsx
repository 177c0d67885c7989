import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { RoundStroke } from "../../motifs/RoundStroke";
import { Pears } from "../../motifs/table/Pears";
import { createLinearPlacements, formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

const TOP_PATH = "M-420-26H420L470 30H-470Z";
const DROP_PATH = "M-470 30H470L484 140H-484Z";
const CLOTH_STRIPE_PATH = "M0 30h16V140H0ZM22 30h3V140H22Z";
const LACE_PATH = "M-23.5 29H23.5V44C23.5 74-23.5 74-23.5 44Z";
const EYELETS_PATH = "M-12 49h.1M0 56h.1M12 49h.1M0 42h.1";
const PLATE_PATH = "M-62 0a62 12 0 1 0 124 0a62 12 0 1 0-124 0Z";
const PLATE_PLACEMENTS = [
  { x: -150, y: 12 },
  { x: 150, y: 12 }
];

const PEAR_PLACEMENTS = [
  { x: -168, y: 13, rotation: -8 },
  { x: -130, y: 14, rotation: 12, scale: 0.86 },
  { x: 148, y: 14, rotation: 6 }
];

/** A table with a striped, lace-edged cloth, 970 wide. The origin is the center of its top. */
export function SupperTable({
  placement,
  colors
}: {
  placement: Placement;
  colors: ArtColors;
}): ReactNode {
  const { petal, foliage, white } = colors;
  const scallops = createLinearPlacements(20, { x: -446.5, y: 0 }, { x: 47, y: 0 });
  return (
    <G transform={formatTransform(placement)}>
      <Path d={DROP_PATH} fill={petal.base} />
      <Path
        d={repeatPath(
          CLOTH_STRIPE_PATH,
          createLinearPlacements(20, { x: -459, y: 0 }, { x: 47, y: 0 })
        )}
        fill={petal.dark}
      />
      <Path d={repeatPath(LACE_PATH, scallops)} fill={white} />
      <RoundStroke d={repeatPath(EYELETS_PATH, scallops)} stroke={petal.base} strokeWidth={5} />
      <Path d={TOP_PATH} fill={mixColors(petal.pale, petal.light, 0.3)} />
      <Path d={repeatPath(PLATE_PATH, PLATE_PLACEMENTS)} fill={foliage.base} />
      <Path
        d={repeatPath(
          PLATE_PATH,
          PLATE_PLACEMENTS.map(({ x, y }) => ({ x, y: y - 1, scale: 0.68 }))
        )}
        fill={white}
      />
      <Pears placements={PEAR_PLACEMENTS} colors={colors} />
    </G>
  );
}
