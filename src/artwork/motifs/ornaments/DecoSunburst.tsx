import { type ReactNode, useId } from "react";
import { ClipPath, Defs, G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import type { Point } from "../../../types/geometry";
import { repeatPath } from "../../paths/repeatPath";

type DecoSunburstProps = { center: Point; clipPathData: string; colors: ArtColors };

const RAY_COUNT = 18;
/** Spans 5°, half of the angle between two rays. */
const RAY_PATH = "M0 0L-43.7-1000H43.7Z";

/** A half turn of gilded rays above `center`, clipped to `clipPathData`. */
export function DecoSunburst({ center, clipPathData, colors }: DecoSunburstProps): ReactNode {
  const clipId = useId();
  const rays = Array.from({ length: RAY_COUNT }, (_, index) => ({
    ...center,
    rotation: (180 * (index + 0.5)) / RAY_COUNT - 90
  }));
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={clipPathData} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Path
          d={repeatPath(RAY_PATH, rays)}
          fill={colors.petal.faint}
          stroke={colors.gold.base}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      </G>
    </>
  );
}
