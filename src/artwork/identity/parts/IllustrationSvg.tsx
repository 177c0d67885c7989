import type { PropsWithChildren, ReactNode } from "react";
import { Circle, Ellipse, Path, Svg } from "react-native-svg";

import { colors } from "../../../theme/theme";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { SPARKLE_PATH } from "../../paths/shapes";

type IllustrationSvgProps = PropsWithChildren<{ size: number; sparkles: readonly Placement[] }>;

/** The disc, ground shadow and sparkles of an illustration. Spans ±200; the ground is y = 160. */
export function IllustrationSvg({ size, sparkles, children }: IllustrationSvgProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-200 -200 400 400">
      <Circle r={168} fill={colors.inset} />
      <Ellipse cy={161} rx={156} ry={11} fill={colors.border} />
      <Path d={repeatPath(SPARKLE_PATH, sparkles)} fill={colors.ornament} />
      {children}
    </Svg>
  );
}
