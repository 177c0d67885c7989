import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { DecoFans } from "./DecoFans";
import { insetRect } from "../../../services/geometry/rects";
import type { ArtColors } from "../../../types/artwork";
import type { Rect } from "../../../types/geometry";
import { buildPolygonPath } from "../../paths/shapes";

type SteppedBorderProps = { rect: Rect; colors: ArtColors };

/** Distance from the outer rule to the innermost one. */
export const STEPPED_BORDER_WIDTH = 28;

const STEP_SIZE = 32;
const STEP_COUNT = 3;

/** Returns the outline of `rect` with a staircase cut out of each corner. */
export function buildSteppedRectPath({ x, y, width, height }: Rect): string {
  const cornerSize = STEP_SIZE * STEP_COUNT;
  return [
    `M${x + cornerSize} ${y}H${x + width - cornerSize}`,
    `v${STEP_SIZE}h${STEP_SIZE}`.repeat(STEP_COUNT),
    `V${y + height - cornerSize}`,
    `h${-STEP_SIZE}v${STEP_SIZE}`.repeat(STEP_COUNT),
    `H${x + cornerSize}`,
    `v${-STEP_SIZE}h${-STEP_SIZE}`.repeat(STEP_COUNT),
    `V${y + cornerSize}`,
    `h${STEP_SIZE}v${-STEP_SIZE}`.repeat(STEP_COUNT),
    "Z"
  ].join("");
}

/** A rule along `rect`, two stepped rules inside it, and a fan in each corner. */
export function SteppedBorder({ rect, colors }: SteppedBorderProps): ReactNode {
  const { x, y, width, height } = rect;
  const corners = [
    { x, y, rotation: 135 },
    { x: x + width, y, rotation: 225 },
    { x: x + width, y: y + height, rotation: 315 },
    { x, y: y + height, rotation: 45 }
  ];
  const thinRulesPath =
    buildPolygonPath(corners) + buildSteppedRectPath(insetRect(rect, STEPPED_BORDER_WIDTH));
  return (
    <>
      <Path d={thinRulesPath} fill="none" stroke={colors.amber.base} strokeWidth={2.5} />
      <Path
        d={buildSteppedRectPath(insetRect(rect, STEPPED_BORDER_WIDTH / 2))}
        fill="none"
        stroke={colors.amber.base}
        strokeWidth={7}
      />
      <DecoFans
        placements={corners.map((corner) => ({ ...corner, scale: 0.8 }))}
        bladeCount={5}
        ramp={colors.petal}
        colors={colors}
      />
    </>
  );
}
