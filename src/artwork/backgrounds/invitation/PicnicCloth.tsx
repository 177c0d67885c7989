import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { insetRect } from "../../../services/geometry/rects";
import type { BackdropProps } from "../../../types/artwork";
import type { Rect } from "../../../types/geometry";
import { mixColors } from "../../artColors";
import { RoundStroke } from "../../motifs/RoundStroke";
import { createCornerPlacements, createEdgePlacements } from "../../paths/borderGeometry";
import { getTextRect } from "../../paths/layoutBounds";
import { createLinearPlacements, formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath, buildRectPath } from "../../paths/shapes";

const CHECK_SIZE = 44;
const STRIPE_PATH = `M0-900h${CHECK_SIZE}V900H0Z`;
const STRIPE_COUNT = 20;
const MAT_MARGIN = 34;
const SCALLOP_RADIUS = 21;
const SCALLOP_SPACING = 38;

/** Returns scallop centers along the four edges of `rect`, with one on each corner. */
function createScallopPlacements(rect: Rect): Placement[] {
  const edgeOptions = {
    inset: 0,
    cornerLength: SCALLOP_SPACING / 2,
    repeatLength: SCALLOP_SPACING
  };
  return [...createCornerPlacements(rect), ...createEdgePlacements(rect, edgeOptions)].map(
    ({ x, y }) => ({ x: rect.x + x, y: rect.y + y })
  );
}

/** Gingham that covers the card, and a scalloped mat under the text. */
export function PicnicCloth({ colors, layout }: BackdropProps): ReactNode {
  const { petal, isDark } = colors;
  const mat = insetRect(getTextRect(layout), SCALLOP_RADIUS - MAT_MARGIN);
  const stripesPath = repeatPath(
    STRIPE_PATH,
    createLinearPlacements(
      STRIPE_COUNT,
      { x: -STRIPE_COUNT * CHECK_SIZE, y: 0 },
      { x: 2 * CHECK_SIZE, y: 0 }
    )
  );
  const matPath =
    buildRectPath(mat) +
    repeatPath(buildCirclePath(0, 0, SCALLOP_RADIUS), createScallopPlacements(mat));
  return (
    <>
      {[-9, 81].map((rotation) => (
        <Path
          key={rotation}
          d={stripesPath}
          transform={formatTransform({ x: layout.width / 2, y: layout.height / 2, rotation })}
          fill={isDark ? mixColors(colors.backgroundTint, colors.white, 0.5) : petal.base}
          fillOpacity={0.27}
        />
      ))}
      <Path
        d={matPath}
        transform="translate(3 6)"
        fill={colors.black}
        fillOpacity={isDark ? 0.5 : 0.16}
      />
      <Path d={matPath} fill={petal.base} stroke={petal.base} strokeWidth={7} />
      <Path d={matPath} fill={colors.backgroundTint} />
      <RoundStroke
        d={buildRectPath(mat)}
        stroke={petal.light}
        strokeWidth={2.5}
        strokeDasharray="9 10"
      />
    </>
  );
}
