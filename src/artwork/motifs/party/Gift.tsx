import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import type { Size } from "../../../types/geometry";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { SPARKLE_PATH } from "../../paths/shapes";
import { Bow } from "../ornaments/Bow";

const MARK_PATHS = {
  dots: "M-6 0C-6-8 6-8 6 0C6 8-6 8-6 0Z",
  sparkles: SPARKLE_PATH,
  chevrons: "M-11 3L0-7L11 3V8L0-2L-11 8Z"
};

type GiftProps = {
  placement: Placement;
  size: Size;
  ramp: ColorRamp;
  ribbonRamp: ColorRamp;
  pattern: keyof typeof MARK_PATHS;
  /** Defaults to `true`. A box under another box has no bow. */
  hasBow?: boolean;
};

const LID_HEIGHT = 28;
const LID_OVERHANG = 7;
const MARK_SPACING = 19;
/** The box width at which the bow has scale 1. */
const BOW_REFERENCE_WIDTH = 165;

/** Returns a staggered grid that covers the box below its lid. */
function createMarkPlacements({ width, height }: Size): Placement[] {
  const columnCount = 2 * Math.round(width / MARK_SPACING / 2) - 1;
  const rowCount = Math.floor((height - LID_HEIGHT - 10) / MARK_SPACING);
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: width * (((index % columnCount) + 1) / (columnCount + 1) - 0.5),
    y: -14 - MARK_SPACING * Math.floor(index / columnCount)
  })).filter((_, index) => index % 2 === 0);
}

/** A wrapped box of `size` that stands on the origin. Its bow adds 0.35 × `size.width` on top. */
export function Gift({
  placement,
  size,
  ramp,
  ribbonRamp,
  pattern,
  hasBow = true
}: GiftProps): ReactNode {
  const { width, height } = size;
  const right = width / 2;
  const lidRight = right + LID_OVERHANG;
  const lidBottom = LID_HEIGHT - height;
  const boxPath = `M${-right} ${lidBottom}H${right}V-5q0 5-5 5H${5 - right}q-5 0-5-5Z`;
  const shadePath = `M${-right} ${lidBottom}H${right}V-5q0 5-5 5h-26Q${right - 18} -20 ${right - 18} ${lidBottom + 12}L${-right} ${lidBottom + 6}Z`;
  const lidPath = `M${-lidRight} ${lidBottom}V${5 - height}q0-5 5-5H${lidRight - 5}q5 0 5 5V${lidBottom}Z`;
  return (
    <G transform={formatTransform(placement)}>
      <Path d={boxPath + lidPath} fill={ramp.base} />
      <Path d={repeatPath(MARK_PATHS[pattern], createMarkPlacements(size))} fill={ramp.pale} />
      <Path d={`M-11 0V${-height}H11V0Z`} fill={ribbonRamp.base} />
      <Path d={`M-7 0V${-height}h4V0Z`} fill={ribbonRamp.light} />
      <Path d={shadePath} fill={ramp.deep} fillOpacity={0.35} />
      {hasBow && (
        <Bow
          placement={{ x: 0, y: -height - 7, scale: width / BOW_REFERENCE_WIDTH }}
          ramp={ribbonRamp}
        />
      )}
    </G>
  );
}
