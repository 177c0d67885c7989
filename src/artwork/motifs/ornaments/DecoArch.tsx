import type { PropsWithChildren, ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import type { Rect } from "../../../types/geometry";
import { createPastelRamp, getPanelColor } from "../../derivedRamps";
import { buildArchPath } from "../../paths/shapes";
import { PatternedShape } from "../PatternedShape";
import { RoundStroke } from "../RoundStroke";
import { LightGlows } from "../sky/LightGlows";

type DecoArchProps = PropsWithChildren<{ rect: Rect; colors: ArtColors }>;

/** A glowing niche that fills `rect` and clips `children`, inside a beaded molding 30 wide. */
export function DecoArch({ rect, colors, children }: DecoArchProps): ReactNode {
  const { amber, petal } = colors;
  const radius = rect.width / 2;
  const center = { x: rect.x + radius, y: rect.y + radius };
  const glowCenter = { x: center.x, y: rect.y + 0.62 * rect.height };
  const buildOutlinePath = (outset: number): string =>
    buildArchPath(center, radius + outset, rect.height - radius);

  return (
    <>
      <Path d={buildOutlinePath(28)} fill={colors.background} stroke={amber.base} strokeWidth={3} />
      <RoundStroke
        d={buildOutlinePath(15)}
        stroke={amber.base}
        strokeWidth={8}
        strokeDasharray="0.1 18"
      />
      <PatternedShape pathData={buildOutlinePath(0)} fill={getPanelColor(colors, petal)}>
        <LightGlows
          centers={[glowCenter]}
          radius={0.95 * rect.height}
          color={createPastelRamp(petal).base}
        />
        <LightGlows centers={[glowCenter]} radius={0.5 * rect.height} color={petal.light} />
        {children}
      </PatternedShape>
      <Path d={buildOutlinePath(0)} fill="none" stroke={amber.base} strokeWidth={6} />
    </>
  );
}
