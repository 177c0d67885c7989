import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { buildBalloonPatternPath, type BalloonPattern } from "./balloonPatterns";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";

export type BalloonTone = "faint" | "pale" | "light" | "base";

type BalloonProps = {
  placement: Placement;
  ramp: ColorRamp;
  colors: ArtColors;
  /** The color of `ramp` that fills the body. Defaults to "base". */
  tone?: BalloonTone;
  pattern?: BalloonPattern;
};

/** Where a string attaches, relative to the balloon's origin. */
export const BALLOON_KNOT = { x: 0, y: 134 };

const BODY_PATH =
  "M0-112C58-112 100-68 100-12C100 54 50 114 6 125H-6C-50 114-100 54-100-12C-100-68-58-112 0-112Z";
const NECK_PATH = "M-5 122H5C6 131 12 135 14 141Q8 146 3 142Q-6 147-14 141C-12 135-6 131-5 122Z";
const SHADE_PATH =
  "M48-100C80-83 100-50 100-12C100 54 50 114 6 125L7 131H-7L-6 125C-30 119-55 98-73 71C-8 122 112 22 48-100Z";
const SHEEN_PATH =
  "M-14-102C28-104 40-62 16-26C-4 4-44 24-72 12C-102-6-90-96-14-102ZM89 8C84 52 56 92 24 109C52 86 78 50 89 8Z";
const GLINT_PATH =
  "M-77-42C-72-66-54-86-32-93C-24-95-21-85-28-81C-44-73-57-59-65-39C-68-32-78-34-77-42ZM-75-24C-68-24-68-8-75-6C-83-6-83-24-75-24Z";

/**
 * A glossy balloon centered on the origin: 200 wide, from y = -112 to the knot's end at y = 145.
 */
export function Balloon({
  placement,
  ramp,
  colors,
  tone = "base",
  pattern
}: BalloonProps): ReactNode {
  const patternColors = { faint: ramp.base, pale: ramp.base, light: colors.white, base: ramp.pale };
  // Full-strength shading would bring a faint balloon forward from a dark background.
  const contrast = tone === "faint" && colors.isDark ? 0.4 : 1;
  return (
    <G transform={formatTransform(placement)}>
      <Path d={BODY_PATH + NECK_PATH} fill={ramp[tone]} />
      {pattern && <Path d={buildBalloonPatternPath(pattern)} fill={patternColors[tone]} />}
      <Path
        d={SHADE_PATH}
        fill={tone === "base" ? ramp.deep : ramp.dark}
        fillOpacity={0.28 * contrast}
      />
      <Path d={SHEEN_PATH} fill={colors.white} fillOpacity={0.17 * contrast} />
      <Path d={GLINT_PATH} fill={colors.white} fillOpacity={0.92 * contrast} />
    </G>
  );
}
