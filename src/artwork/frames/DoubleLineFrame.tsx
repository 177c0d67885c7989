import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { FrameMat } from "./FrameMat";
import type { FrameArtProps } from "../../types/artwork";
import { buildInsetOutlinePath, createCornerPlacements } from "../paths/borderGeometry";
import { repeatPath } from "../paths/repeatPath";

const KNOT_PATH = "M46 46H16V16H46ZM46 64H64V46";

/** A heavy and a fine gold rule, joined by a square knot in each corner. */
export function DoubleLineFrame({ colors, ...cardSize }: FrameArtProps): ReactNode {
  return (
    <>
      <FrameMat cardSize={cardSize} thickness={46} color={colors.background} />
      <G fill="none" stroke={colors.gold.base}>
        <Path d={buildInsetOutlinePath(cardSize, 31)} strokeWidth={8} />
        <Path d={buildInsetOutlinePath(cardSize, 46)} strokeWidth={3} />
        <Path d={repeatPath(KNOT_PATH, createCornerPlacements(cardSize))} strokeWidth={3} />
      </G>
    </>
  );
}
