import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { getBedArea } from "./meadowPlants";
import type { BackdropProps } from "../../../types/artwork";
import type { Rect } from "../../../types/geometry";
import { mixColors } from "../../artColors";
import { Ferns } from "../../motifs/botanical/Ferns";
import { Sprigs } from "../../motifs/botanical/Sprigs";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { createRandomGenerator } from "../../paths/scatter";

type RowOptions = {
  count: number;
  /** The row's baseline, as a fraction of the bed's height. */
  y: number;
  /** At a bed height of 500. */
  scale: number;
  maxRotation: number;
};

const GRASS_TUFT_PATH =
  "M-30 0Q-34-70-70-124Q-20-84-10 0ZM-18 0Q-14-100-32-178Q4-110 2 0ZM-6 0Q-4-120 22-200Q10-110 14 0ZM6 0Q18-96 62-150Q32-84 28 0ZM20 0Q40-60 80-86Q50-48 42 0Z";

function createRow(bedArea: Rect, { count, y, scale, maxRotation }: RowOptions): Placement[] {
  const getRandomNumber = createRandomGenerator(count);
  return Array.from({ length: count }, (_, index) => ({
    x: ((index + 0.25 + 0.5 * getRandomNumber()) * bedArea.width) / count,
    y: bedArea.y + y * bedArea.height,
    scale: (scale * (0.8 + 0.2 * getRandomNumber()) * bedArea.height) / 500,
    rotation: maxRotation * (2 * getRandomNumber() - 1)
  }));
}

/** Layers of ferns, sprigs and grass behind the flowers. */
export function MeadowFoliage({ colors, layout }: BackdropProps): ReactNode {
  const { foliage } = colors;
  const bedArea = getBedArea(layout);
  const marginFerns: Placement[] = [
    { x: 20, y: 0.78 * bedArea.y, scale: 1.5, rotation: 17 },
    { x: 1016, y: 0.95 * bedArea.y, scale: 1.5, rotation: -24 },
    { x: 26, y: bedArea.y + 180, scale: 2, rotation: 7 },
    { x: 970, y: bedArea.y + 220, scale: 2, rotation: -12 }
  ];
  const groundPath = `M0 ${bedArea.y + 0.2 * bedArea.height}q500 ${0.7 * bedArea.height} 1000 0V${layout.height}H0Z`;
  const grassColor = colors.isDark ? mixColors(foliage.deep, colors.black, 0.3) : foliage.deep;
  const sprigRamp = {
    ...foliage,
    base: mixColors(foliage.faint, foliage.base, 0.36),
    dark: mixColors(foliage.faint, foliage.base, 0.54)
  };
  return (
    <>
      <Path d={groundPath} fill={foliage.faint} />
      <Ferns
        placements={[
          ...marginFerns,
          ...createRow(bedArea, { count: 10, y: 1.02, scale: 2.25, maxRotation: 14 })
        ]}
        color={foliage.faint}
      />
      <Sprigs
        placements={createRow(bedArea, { count: 12, y: 1, scale: 1.75, maxRotation: 20 })}
        ramp={sprigRamp}
      />
      <Path
        d={repeatPath(
          GRASS_TUFT_PATH,
          createRow(bedArea, { count: 17, y: 1.03, scale: 1.6, maxRotation: 10 })
        )}
        fill={grassColor}
      />
      <Path
        d={`M0 ${bedArea.y + 0.79 * bedArea.height}H1000V${layout.height}H0Z`}
        fill={grassColor}
      />
      <Ferns
        placements={createRow(bedArea, { count: 9, y: 1.05, scale: 1.2, maxRotation: 34 })}
        color={mixColors(foliage.base, foliage.light, colors.isDark ? 0 : 0.6)}
      />
    </>
  );
}
