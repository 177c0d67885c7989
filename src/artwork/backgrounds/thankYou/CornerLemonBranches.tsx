import type { ReactNode } from "react";

import { BOTTOM_RIGHT_BRANCH, BRANCH_DEPTH, TOP_LEFT_BRANCH } from "./lemonBranchShapes";
import type { BackdropProps } from "../../../types/artwork";
import { LemonBranch } from "../../motifs/botanical/LemonBranch";
import { getTextEdges } from "../../paths/layoutBounds";

/** Two branches in opposite corners, each as large as the margin around the text allows. */
export function CornerLemonBranches({ colors, layout }: BackdropProps): ReactNode {
  const { width, height } = layout;
  const { left, top, right, bottom } = getTextEdges(layout);
  const topScale = Math.min(left, top) / BRANCH_DEPTH;
  const bottomScale = Math.min(width - right, height - bottom) / BRANCH_DEPTH;
  return (
    <>
      <LemonBranch
        placement={{ x: 0, y: 0, scale: topScale }}
        shape={TOP_LEFT_BRANCH}
        colors={colors}
      />
      <LemonBranch
        placement={{ x: width, y: height, scale: bottomScale }}
        shape={BOTTOM_RIGHT_BRANCH}
        colors={colors}
      />
    </>
  );
}
