import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { FrameMat } from "./FrameMat";
import type { FrameArtProps } from "../../types/artwork";
import { RoundStroke } from "../motifs/RoundStroke";
import {
  buildInsetOutlinePath,
  createCornerPlacements,
  createEdgePlacements
} from "../paths/borderGeometry";
import { formatTransform } from "../paths/placement";
import { repeatPath } from "../paths/repeatPath";
import { buildCirclePath } from "../paths/shapes";

const CORNER_FILLET_PATH = "M0 0H24Q4 4 0 24Z";
const WAVE_PATH = "M-300 0Q-275-14-250 0T-200 0T-150 0T-100 0T-50 0T0 0";

const WAVE_PLACEMENTS = [
  { x: 0, y: 26 },
  { x: 0, y: 39 },
  { x: 0, y: 52 }
];

/** A perforated stamp on a colored ground, with cancellation waves at the top right. */
export function PostageStampFrame({ colors, ...cardSize }: FrameArtProps): ReactNode {
  const perforations = createEdgePlacements(cardSize, {
    inset: 17,
    cornerLength: 36,
    repeatLength: 38
  });
  const ramp = colors.primary;
  const inkColor = colors.isDark ? ramp.deep : ramp.base;
  return (
    <>
      <FrameMat cardSize={cardSize} thickness={60} color={colors.white} />
      <FrameMat cardSize={cardSize} thickness={17} color={inkColor} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 11.5), [
          ...perforations,
          ...createCornerPlacements(cardSize, 17)
        ])}
        fill={inkColor}
      />
      <RoundStroke d={buildInsetOutlinePath(cardSize, 51)} stroke={ramp.light} strokeWidth={2} />
      <RoundStroke d={buildInsetOutlinePath(cardSize, 60)} stroke={inkColor} strokeWidth={5} />
      <Path
        d={repeatPath(CORNER_FILLET_PATH, createCornerPlacements(cardSize, 60))}
        fill={inkColor}
      />
      <G transform={formatTransform({ x: cardSize.width, y: 0 })}>
        <RoundStroke
          d={repeatPath(WAVE_PATH, WAVE_PLACEMENTS)}
          stroke={colors.black}
          strokeWidth={3}
          strokeOpacity={0.6}
        />
      </G>
    </>
  );
}
