import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { buildCurvePath, createCurvePlacements, type CubicCurve } from "../../paths/cubicCurve";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";
import { LightGlows } from "../sky/LightGlows";

type Wire = { curve: CubicCurve; bulbCount: number; bulbScale: number };

type StringLightsProps = { wires: readonly Wire[]; colors: ArtColors };

const SOCKET_PATH = "M-3-3H3V4Q7 4 7 8V17H-7V8Q-7 4-3 4Z";
const BULB_PATH = "M-6 16H6C7 24 16 28 16 39C16 60-16 60-16 39C-16 28-7 24-6 16Z";
const CORE_PATH = "M0 25C3 30 9 33 9 40C9 51-9 51-9 40C-9 33-3 30 0 25Z";
const BULB_CENTER_Y = 38;
const GLOW_RADIUS = 56;

/** Bulbs that hang from `wires`. At `bulbScale` 1 their glow ends 94 below the wire. */
export function StringLights({ wires, colors }: StringLightsProps): ReactNode {
  const { amber, foliage, isDark } = colors;
  const bulbs = wires.flatMap(({ curve, bulbCount, bulbScale }) =>
    createCurvePlacements(curve, bulbCount).map((bulb, index) => ({
      ...bulb,
      rotation: 7 * Math.sin(2.2 * index),
      scale: bulbScale
    }))
  );
  const wiresPath = wires.map(({ curve }) => buildCurvePath(curve)).join("");
  return (
    <>
      <LightGlows
        centers={bulbs.map(({ x, y, scale }) => ({ x, y: y + BULB_CENTER_Y * scale }))}
        radius={GLOW_RADIUS}
        color={amber.base}
      />
      <RoundStroke d={wiresPath} stroke={foliage.dark} strokeWidth={3} />
      <Path d={repeatPath(BULB_PATH, bulbs)} fill={isDark ? amber.light : amber.base} />
      <Path d={repeatPath(CORE_PATH, bulbs)} fill={colors.white} />
      <Path d={repeatPath(SOCKET_PATH, bulbs)} fill={foliage.dark} />
    </>
  );
}
