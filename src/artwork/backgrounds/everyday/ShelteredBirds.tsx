import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import type { ResolvedLayout } from "../../../types/scene";
import { Songbird } from "../../motifs/animals/Songbird";
import { Umbrella } from "../../motifs/sky/Umbrella";
import { getTextEdges } from "../../paths/layoutBounds";
import { formatTransform, type Placement } from "../../paths/placement";
import { HEART_PATH } from "../../paths/shapes";

type ShelteredBirdsProps = { placement: Placement; colors: ArtColors };

const DRAWING_HEIGHT = 450;
/** The distance from the card's bottom edge to the birds' feet. */
const BASELINE_OFFSET = 62;

const SHADOW_PATH = "M-190 2C-170-14 150-14 180 2C150 18-170 18-190 2Z";

/** Centers the birds in the area below the text, or stands them beside the photo. */
export function getBirdsPlacement(layout: ResolvedLayout): Placement & { scale: number } {
  const y = layout.height - BASELINE_OFFSET;
  return layout.photoSlot
    ? { x: 755, y, scale: 0.88 }
    : { x: layout.width / 2, y, scale: (y - getTextEdges(layout).bottom) / DRAWING_HEIGHT };
}

/** Two birds under one umbrella, 520 wide and 450 tall, standing on the origin. */
export function ShelteredBirds({ placement, colors }: ShelteredBirdsProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={SHADOW_PATH} fill={colors.foliage.deep} fillOpacity={0.22} />
      <Umbrella
        placement={{ x: 6, y: -262, scale: 2.42, rotation: 7 }}
        ramp={colors.gold}
        colors={colors}
      />
      <Songbird
        placement={{ x: 90, y: 2, scale: 0.96, rotation: -7, isMirrored: true }}
        ramp={colors.foliage}
        colors={colors}
        hasScarf
      />
      <Songbird
        placement={{ x: -116, y: 0, scale: 1.17 }}
        ramp={colors.petal}
        colors={colors}
        isReaching
      />
      <Path
        d={HEART_PATH}
        transform={formatTransform({ x: 28, y: -190, scale: 1.4, rotation: 16 })}
        fill={colors.red.base}
      />
    </G>
  );
}
