import { colord } from "colord";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import type { Rect } from "../../../types/geometry";
import { RoundStroke } from "../RoundStroke";

type DecoArchProps = { rect: Rect; colors: ArtColors };

/** Returns an arch that is open at the bottom, with its top and sides moved out by `outset`. */
function buildArchPath({ x, y, width, height }: Rect, outset: number): string {
  const radius = width / 2 + outset;
  return `M${x - outset} ${y + height}V${y + width / 2}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${y + height}`;
}

/** A dark arched niche that fills `rect`, inside a beaded molding 30 wide. */
export function DecoArch({ rect, colors }: DecoArchProps): ReactNode {
  const { foliage, gold } = colors;
  // Mixing with `colors.black` turns gray on dark palettes, so only the hue of `foliage` is kept.
  const nicheColor = colord({ h: colord(foliage.base).hue(), s: 42, l: 20 }).toHex();
  return (
    <>
      <Path
        d={buildArchPath(rect, 28)}
        fill={colors.background}
        stroke={gold.base}
        strokeWidth={3}
      />
      <RoundStroke
        d={buildArchPath(rect, 15)}
        stroke={gold.base}
        strokeWidth={8}
        strokeDasharray="0.1 18"
      />
      <Path d={buildArchPath(rect, 0)} fill={nicheColor} stroke={gold.base} strokeWidth={6} />
      <Path d={buildArchPath(rect, -0.09 * rect.width)} fill={foliage.base} fillOpacity={0.08} />
      <Path d={buildArchPath(rect, -0.18 * rect.width)} fill={foliage.base} fillOpacity={0.08} />
      <Path d={buildArchPath(rect, -0.27 * rect.width)} fill={foliage.base} fillOpacity={0.08} />
    </>
  );
}
