import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { BOTTOM_RIGHT_BRANCH, BRANCH_DEPTH, TOP_LEFT_BRANCH } from "./lemonBranchShapes";
import type { ArtColors, BackdropProps } from "../../../types/artwork";
import { CitrusBlossoms } from "../../motifs/botanical/CitrusBlossoms";
import { Leaves } from "../../motifs/botanical/Leaves";
import { LemonBranch } from "../../motifs/botanical/LemonBranch";
import { LemonSlice } from "../../motifs/botanical/LemonSlice";
import { getTextEdges } from "../../paths/layoutBounds";
import { formatTransform, type Placement } from "../../paths/placement";

type CutLemonsProps = { placement: Placement; colors: ArtColors };

const CUT_LEMON_LEAVES = [
  { x: 60, y: -120, scale: 1.5, rotation: -14 },
  { x: 150, y: -40, scale: 1.7, rotation: 84 },
  { x: 110, y: -90, scale: 1.3, rotation: 52 },
  { x: 50, y: -50, scale: 1.2, rotation: -110 }
];
const CUT_LEMON_BLOSSOMS = [{ x: 40, y: -182, scale: 0.42, rotation: 20 }];

/** Two lemon slices on leaves, for the corner that is above and right of the origin. */
function CutLemons({ placement, colors }: CutLemonsProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Leaves placements={CUT_LEMON_LEAVES} ramp={colors.foliage} />
      <LemonSlice placement={{ x: 196, y: -56, scale: 0.66, rotation: 14 }} colors={colors} />
      <LemonSlice placement={{ x: 92, y: -98, scale: 0.94 }} colors={colors} />
      <CitrusBlossoms placements={CUT_LEMON_BLOSSOMS} colors={colors} />
    </G>
  );
}

/** Branches in two corners and cut lemons in the others, as large as the text's margins allow. */
export function CornerLemonBranches({ colors, layout }: BackdropProps): ReactNode {
  const { width, height } = layout;
  const { left, top, right, bottom } = getTextEdges(layout);
  const topScale = Math.min(left, top) / BRANCH_DEPTH;
  const bottomScale = Math.min(width - right, height - bottom) / BRANCH_DEPTH;
  return (
    <>
      <CutLemons placement={{ x: 0, y: height, scale: bottomScale }} colors={colors} />
      <CutLemons
        placement={{ x: width, y: 0, scale: 0.88 * topScale, rotation: -90, isMirrored: true }}
        colors={colors}
      />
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
