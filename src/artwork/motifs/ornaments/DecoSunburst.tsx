import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import type { Point } from "../../../types/geometry";
import { formatTransform } from "../../paths/placement";
import { buildRadialPath } from "../../paths/repeatPath";

type DecoSunburstProps = { center: Point; colors: ArtColors };

const RAY_COUNT = 48;
const WIDE_RAY_PATH = "M0 0L-30-1000H30Z";
const THIN_RAY_PATH = "M0 0L-3-1000H3Z";

/** Alternating wide and thin gilded rays of length 1000 around `center`. */
export function DecoSunburst({ center, colors }: DecoSunburstProps): ReactNode {
  return (
    <G transform={formatTransform(center)}>
      <Path
        d={buildRadialPath(WIDE_RAY_PATH, RAY_COUNT)}
        fill={colors.isDark ? colors.backgroundTint : colors.amber.faint}
      />
      <Path
        d={buildRadialPath(THIN_RAY_PATH, RAY_COUNT, 180 / RAY_COUNT)}
        fill={colors.amber.base}
      />
    </G>
  );
}
