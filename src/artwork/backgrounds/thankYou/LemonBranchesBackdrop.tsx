import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { CornerLemonBranches } from "./CornerLemonBranches";
import { SIDE_BRANCH } from "./lemonBranchShapes";
import { getBoundingRect, insetRect } from "../../../services/geometry/rects";
import type { BackdropProps } from "../../../types/artwork";
import type { Rect } from "../../../types/geometry";
import { createPastelRamp } from "../../derivedRamps";
import { LemonBranch } from "../../motifs/botanical/LemonBranch";
import { getContentRects } from "../../paths/layoutBounds";
import { createLinearPlacements } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

const STRIPE_COUNT = 13;
const NOTCH_RADIUS = 40;

/** Returns the outline of `rect` with a concave quarter circle at each corner. */
function buildNotchedRectPath({ x, y, width, height }: Rect): string {
  const arc = `A${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0`;
  const right = x + width;
  const bottom = y + height;
  return [
    `M${x + NOTCH_RADIUS} ${y}H${right - NOTCH_RADIUS}${arc} ${right} ${y + NOTCH_RADIUS}`,
    `V${bottom - NOTCH_RADIUS}${arc} ${right - NOTCH_RADIUS} ${bottom}`,
    `H${x + NOTCH_RADIUS}${arc} ${x} ${bottom - NOTCH_RADIUS}`,
    `V${y + NOTCH_RADIUS}${arc} ${x + NOTCH_RADIUS} ${y}Z`
  ].join("");
}

/** A notched panel on awning stripes. With a photo, the overlay draws the branches instead. */
export function LemonBranchesBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { width, height, photoSlot } = layout;
  const stripeSpacing = width / STRIPE_COUNT;
  const stripesPath = repeatPath(
    `M0 0V${height}`,
    createLinearPlacements(STRIPE_COUNT, { x: stripeSpacing / 2, y: 0 }, { x: stripeSpacing, y: 0 })
  );
  const panelRect = getBoundingRect(getContentRects(layout, photoSlot ? 44 : 104));
  const hasSideBranches = !photoSlot && height > width;
  return (
    <>
      <Path
        d={stripesPath}
        stroke={colors.isDark ? colors.foliage.faint : createPastelRamp(colors.foliage).light}
        strokeWidth={stripeSpacing / 2}
      />
      <Path
        d={buildNotchedRectPath(panelRect)}
        fill={colors.backgroundTint}
        stroke={colors.amber.base}
        strokeWidth={5}
      />
      <Path
        d={buildNotchedRectPath(insetRect(panelRect, 13))}
        fill="none"
        stroke={colors.amber.base}
        strokeWidth={1.8}
      />
      {hasSideBranches && (
        <>
          <LemonBranch placement={{ x: 0, y: 0.52 * height }} shape={SIDE_BRANCH} colors={colors} />
          <LemonBranch
            placement={{ x: width, y: 0.23 * height, isMirrored: true }}
            shape={SIDE_BRANCH}
            colors={colors}
          />
        </>
      )}
      {!photoSlot && <CornerLemonBranches colors={colors} layout={layout} />}
    </>
  );
}
