import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { MobileHanger } from "./MobileHanger";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import type { Point } from "../../../types/geometry";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { HEART_PATH } from "../../paths/shapes";
import { Cloud } from "../sky/Cloud";
import { FeltStar } from "../sky/FeltStar";
import { SleepingFace } from "../sky/SleepingFace";

type NurseryMobileProps = {
  placement: Placement;
  /** Distance from the origin to each outer string; at least 380. */
  halfSpan: number;
  ramp: ColorRamp;
  colors: ArtColors;
};

const CENTER_STRING_END: Point = { x: -60, y: 120 };

/** The bar and side pendants of a mobile, 540 tall. A pendant of radius 280 fits in the center. */
export function NurseryMobile({
  placement,
  halfSpan,
  ramp,
  colors
}: NurseryMobileProps): ReactNode {
  const { amber } = colors;
  const innerHeart = { x: -0.66 * halfSpan, y: 92, scale: 2 };
  const innerStar = { x: 0.64 * halfSpan, y: 99, scale: 0.78, rotation: 8, ramp: amber };
  const lowestStar = { x: -halfSpan, y: 486, scale: 1, rotation: -6, ramp: amber };
  const lowestHeart = { x: halfSpan, y: 496, scale: 3 };
  const stars = [
    innerStar,
    lowestStar,
    { x: -halfSpan, y: 200, scale: 0.9, rotation: -5, ramp },
    { x: halfSpan, y: 386, scale: 1.05, rotation: 5, ramp }
  ];
  const clouds = [
    { x: -halfSpan, y: 326, scale: 0.86 },
    { x: halfSpan, y: 198, scale: 0.86, isMirrored: true }
  ];
  const beads = [
    { x: -halfSpan, y: 120 },
    { x: -halfSpan, y: 404 },
    { x: halfSpan, y: 110 },
    { x: halfSpan, y: 292 }
  ];
  return (
    <G transform={formatTransform(placement)}>
      <MobileHanger
        halfWidth={halfSpan + 36}
        stringEnds={[lowestStar, innerHeart, CENTER_STRING_END, innerStar, lowestHeart]}
        beads={beads}
        ramp={ramp}
        colors={colors}
      />
      {clouds.map((cloud) => (
        <G key={cloud.y}>
          <Cloud placement={cloud} shape="round" ramp={ramp} colors={colors} />
          <SleepingFace
            placement={{ ...cloud, scale: 0.72 }}
            lineColor={colors.black}
            cheekColor={colors.red.light}
          />
        </G>
      ))}
      {stars.map((star) => (
        <FeltStar key={star.y} placement={star} ramp={star.ramp} colors={colors} />
      ))}
      <Path
        d={repeatPath(HEART_PATH, [innerHeart, lowestHeart])}
        fill={colors.red.light}
        stroke={colors.red.base}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </G>
  );
}
