import { once } from "es-toolkit/function";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createRadialPlacements, formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type DaisyProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const PETAL_COUNT = 9;
const PETAL_PATH =
  "M-5-16C-12-38-18-62-13-83C-11-94-5-100-1-96C4-101 11-94 13-83C17-62 11-38 5-16Z";
const PETAL_VEIN_PATH = "M-2-26Q-7-48-5-72Q-3-48 0-26ZM1-26Q3-44 5-62Q7-44 3-26Z";
const DISC_PATH = "M-27 1C-28-15-15-27 1-27C17-27 28-14 27 2C26 17 14 27-1 27C-16 27-26 16-27 1Z";
const DISC_HIGHLIGHT_PATH =
  "M-25-3C-24-17-13-26 0-26C13-26 22-17 21-5C20 9 9 19-5 19C-17 19-26 9-25-3Z";

/** Varies each petal's angle and length, so that the ring is not mechanical. */
function createPetalPlacements(startRotation: number): Placement[] {
  return createRadialPlacements(PETAL_COUNT, startRotation).map(({ rotation = 0 }, index) => ({
    x: 0,
    y: 0,
    rotation: rotation + 3.5 * Math.sin(2.4 * index + startRotation),
    scale: 0.95 + 0.05 * Math.cos(1.9 * index + startRotation)
  }));
}

const getPaths = once(() => {
  const frontPetals = createPetalPlacements(0);
  const seedPath = buildCirclePath(0, -18, 1.9) + buildCirclePath(3, -9, 1.6);
  return {
    backPetals: repeatPath(PETAL_PATH, createPetalPlacements(180 / PETAL_COUNT)),
    frontPetals: repeatPath(PETAL_PATH, frontPetals),
    veins: repeatPath(PETAL_VEIN_PATH, frontPetals),
    seeds: buildRadialPath(seedPath, 9)
  };
});

/** A daisy head of radius 100, centered on the origin. Its disc is dark when `ramp` is `gold`. */
export function Daisy({ placement, ramp, colors }: DaisyProps): ReactNode {
  const { amber, black } = colors;
  const hasDarkDisc = ramp === colors.gold;
  const paths = getPaths();
  return (
    <G transform={formatTransform(placement)}>
      <Path d={paths.backPetals} fill={ramp.dark} />
      <Path d={paths.frontPetals} fill={mixColors(ramp.base, ramp.light, 0.4)} />
      <Path d={paths.veins} fill={ramp.dark} />
      <Path d={DISC_PATH} fill={hasDarkDisc ? black : amber.dark} />
      <Path
        d={DISC_HIGHLIGHT_PATH}
        fill={hasDarkDisc ? mixColors(black, amber.deep, 0.3) : amber.base}
      />
      <Path d={paths.seeds} fill={amber.light} />
    </G>
  );
}
