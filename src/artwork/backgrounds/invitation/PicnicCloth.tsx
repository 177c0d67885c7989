import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { getBoundingRect, insetRect } from "../../../services/geometry/rects";
import type { BackdropProps } from "../../../types/artwork";
import type { Rect } from "../../../types/geometry";
import { mixColors } from "../../artColors";
import { RoundStroke } from "../../motifs/RoundStroke";
import { createLinearPlacements } from "../../paths/linearPlacements";
import { formatTransform, repeatPath, type Placement } from "../../paths/placement";
import { buildCirclePath } from "../../paths/shapes";

const CHECK_SIZE = 44;
const STRIPE_PATH = `M0-900h${CHECK_SIZE}V900H0Z`;
const STRIPE_COUNT = 20;
const MAT_MARGIN = 34;
const SCALLOP_RADIUS = 21;

/** Returns scallop centers along the four edges of `rect`, with one on each corner. */
function createScallopPlacements({ x, y, width, height }: Rect): Placement[] {
  const columnCount = Math.round(width / (1.8 * SCALLOP_RADIUS));
  const rowCount = Math.round(height / (1.8 * SCALLOP_RADIUS));
  return [
    ...createLinearPlacements(columnCount, { x, y }, { x: width / columnCount, y: 0 }),
    ...createLinearPlacements(rowCount, { x: x + width, y }, { x: 0, y: height / rowCount }),
    ...createLinearPlacements(
      columnCount,
      { x: x + width, y: y + height },
      { x: -width / columnCount, y: 0 }
    ),
    ...createLinearPlacements(rowCount, { x, y: y + height }, { x: 0, y: -height / rowCount })
  ];
}

function buildRectPath({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** Gingham that covers the card, and a scalloped mat under the text. */
export function PicnicCloth({ colors, layout }: BackdropProps): ReactNode {
  const { petal, isDark } = colors;
  const mat = insetRect(
    getBoundingRect(layout.textSlots.map((slot) => slot.rect)),
    SCALLOP_RADIUS - MAT_MARGIN
  );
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
