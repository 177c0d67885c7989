import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { buildCurvePath, createCurvePlacements, type CubicCurve } from "../../paths/cubicCurve";
import { selectByStride } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath, HEART_PATH } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type BuntingProps = { curve: CubicCurve; flagCount: number; flagScale: number; colors: ArtColors };

const PENNANT_PATH = "M-38 0H38Q23 50 2 92Q0 95-2 92Q-21 48-38 0Z";
const SWALLOWTAIL_PATH = "M-31 0H31Q33 40 30 80L0 60L-30 80Q-29 40-31 0Z";
const STRIPES_PATH = "M-31 18H32L29 27H-28ZM-24 38H25L22 47H-20ZM-16 58H17L13 67H-12Z";
const CHEVRONS_PATH = "M-32 14L0 30L33 14L30 25L0 40L-29 25ZM-24 38L0 50L25 38L21 50L0 60L-20 50Z";
const DOTS = [
  { x: -20, y: 20 },
  { x: 0, y: 20 },
  { x: 20, y: 20 },
  { x: -10, y: 37 },
  { x: 11, y: 37 },
  { x: 0, y: 54 },
  { x: 0, y: 72, scale: 0.7 }
];

/** Patterned flags along `curve`, which runs left to right. A flag is 76 by 94 at scale 1. */
export function Bunting({ curve, flagCount, flagScale, colors }: BuntingProps): ReactNode {
  const { petal, gold, foliage, white } = colors;
  const flags = createCurvePlacements(curve, flagCount).map((flag) => ({
    ...flag,
    rotation: flag.rotation - 90,
    scale: flagScale
  }));
  const heartPath = repeatPath(HEART_PATH, [{ x: 0, y: 34, scale: 1.5 }]);
  const dotsPath = repeatPath(buildCirclePath(0, 0, 4.5), DOTS);
  const flagStyles = [
    { shape: PENNANT_PATH, fill: petal.base, pattern: dotsPath, patternFill: white },
    { shape: PENNANT_PATH, fill: gold.base, pattern: CHEVRONS_PATH, patternFill: white },
    {
      shape: SWALLOWTAIL_PATH,
      fill: petal.light,
      pattern: heartPath,
      patternFill: colors.isDark ? petal.deep : white
    },
    { shape: PENNANT_PATH, fill: foliage.base, pattern: STRIPES_PATH, patternFill: foliage.pale }
  ];
  return (
    <>
      {flagStyles.map(({ shape, fill, pattern, patternFill }, styleIndex) => {
        const placements = selectByStride(flags, flagStyles.length, styleIndex);
        return (
          <G key={styleIndex}>
            <Path d={repeatPath(shape, placements)} fill={fill} />
            <Path d={repeatPath(pattern, placements)} fill={patternFill} />
          </G>
        );
      })}
      <RoundStroke
        d={buildCurvePath(curve)}
        stroke={colors.isDark ? gold.pale : gold.deep}
        strokeWidth={4}
      />
    </>
  );
}
