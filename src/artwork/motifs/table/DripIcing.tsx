import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { buildHalfRimArc, getFrontY, type Rim } from "./cakeGeometry";
import type { ColorRamp } from "../../../types/artwork";
import type { Point } from "../../../types/geometry";
import { RoundStroke } from "../RoundStroke";

type DripIcingProps = { rim: Rim; maxLength: number; ramp: ColorRamp };

const OVERHANG = 3;
const DRIP_PITCH = 36;
const DRIP_RADIUS = 9;
const DRIP_LENGTH_RATIOS = [0.7, 1, 0.55, 0.85, 0.6, 1, 0.65, 0.9, 0.55];
/** The depth of the icing between two drips. */
const BAND_HEIGHT = 13;

/** Returns the center of each drip's round tip, from right to left. */
function createDripTips(rim: Rim, maxLength: number): Point[] {
  const gapCount = Math.round((2 * rim.radius) / DRIP_PITCH) - 1;
  return Array.from({ length: gapCount + 1 }, (_, index) => {
    const x = Math.round((rim.radius - DRIP_RADIUS) * (1 - (2 * index) / gapCount));
    const lengthRatio = DRIP_LENGTH_RATIOS[index % DRIP_LENGTH_RATIOS.length] ?? 1;
    return { x, y: getFrontY(rim, x) + Math.round(maxLength * lengthRatio) };
  });
}

function buildIcingPath(rim: Rim, tips: readonly Point[]): string {
  const drips = tips.map((tip, index) => {
    const right = tip.x + DRIP_RADIUS;
    const tipArc = `a${DRIP_RADIUS} ${DRIP_RADIUS} 0 0 1 ${-2 * DRIP_RADIUS} 0`;
    const previousTip = tips[index - 1];
    if (previousTip === undefined) {
      return `V${tip.y}${tipArc}`;
    }
    const gapX = (previousTip.x + tip.x) / 2;
    const gapY = getFrontY(rim, gapX) + BAND_HEIGHT;
    return `Q${previousTip.x - DRIP_RADIUS + 3} ${gapY} ${gapX} ${gapY}Q${right - 3} ${gapY} ${right} ${tip.y}${tipArc}`;
  });
  return `M${-rim.radius} ${rim.y}${buildHalfRimArc(rim, 1)}${drips.join("")}Z`;
}

/** Glossy icing that covers `rim` and runs at most `maxLength` down its front. */
export function DripIcing({ rim, maxLength, ramp }: DripIcingProps): ReactNode {
  const icingRim = { ...rim, radius: rim.radius + OVERHANG };
  const tips = createDripTips(icingRim, maxLength);
  const icingPath = buildIcingPath(icingRim, tips);
  return (
    <>
      <Path d={icingPath} transform="translate(0 4)" fill={ramp.deep} fillOpacity={0.2} />
      <Path d={icingPath} fill={ramp.base} />
      <RoundStroke
        d={tips.map(({ x, y }) => `M${x - 3} ${y + 2}q-2-4 0-11`).join("")}
        stroke={ramp.light}
        strokeWidth={3}
      />
    </>
  );
}
