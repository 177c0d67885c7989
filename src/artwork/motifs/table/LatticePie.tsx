import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { createCrustRamp } from "../../derivedRamps";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";
import { scatterPlacements } from "../../paths/scatter";
import { buildCirclePath } from "../../paths/shapes";
import { PatternedShape } from "../PatternedShape";
import { RoundStroke } from "../RoundStroke";

type LatticePieProps = { placement: Placement; colors: ArtColors };

const STRIP_OFFSETS = [-64, -32, 0, 32, 64];
const STRIP_PATH = "M-8.5-90H8.5V90H-8.5Z";
/** Covers a crossing, so that the vertical strip lies on top there. */
const CROSSING_PATH = "M-8.5-11H8.5V11H-8.5Z";
const CROSSING_EDGES_PATH = "M-8.5-11V11M8.5-11V11";
const CRIMP_PATH = "M-12-82C-14-94-2-103 12-99C14-88 2-77-12-82Z";
const CRIMP_SHINE_PATH = "M-6-87Q-3-94 5-95";
const FILLING_AREA = { x: -80, y: -80, width: 160, height: 160 };

/**
 * A berry pie with a woven top, seen from above. It has radius 100 and is centered on the origin.
 */
export function LatticePie({ placement, colors }: LatticePieProps): ReactNode {
  const crust = createCrustRamp(colors);
  const crossings = STRIP_OFFSETS.flatMap((x) => STRIP_OFFSETS.map((y) => ({ x, y }))).filter(
    (_, index) => index % 2 === 0
  );
  const buildDotsPath = (radius: number, spacing: number): string =>
    repeatPath(
      buildCirclePath(0, 0, radius),
      scatterPlacements({ area: FILLING_AREA, spacing, seed: spacing })
    );
  return (
    <G transform={formatTransform(placement)}>
      <Circle r={94} fill={crust.dark} />
      <PatternedShape pathData={buildCirclePath(0, 0, 84)} fill={colors.red.deep}>
        <Path d={buildDotsPath(6.5, 17)} fill={colors.red.base} />
        <G fill={crust.light} stroke={crust.base} strokeWidth={2}>
          <Path
            d={repeatPath(
              STRIP_PATH,
              STRIP_OFFSETS.map((x) => ({ x, y: 0 }))
            )}
          />
          <Path
            d={repeatPath(
              STRIP_PATH,
              STRIP_OFFSETS.map((y) => ({ x: 0, y, rotation: 90 }))
            )}
          />
          <Path d={repeatPath(CROSSING_PATH, crossings)} stroke="none" />
          <Path d={repeatPath(CROSSING_EDGES_PATH, crossings)} />
        </G>
        <Path d={buildDotsPath(1, 19)} fill={colors.white} />
      </PatternedShape>
      <Path
        d={buildRadialPath(CRIMP_PATH, 30)}
        fill={crust.base}
        stroke={crust.dark}
        strokeWidth={1.2}
      />
      <RoundStroke
        d={buildRadialPath(CRIMP_SHINE_PATH, 30)}
        stroke={crust.light}
        strokeWidth={3.4}
      />
    </G>
  );
}
