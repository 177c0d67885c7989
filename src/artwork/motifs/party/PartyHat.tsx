import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { createRadialPlacements, formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type PartyHatProps = {
  placement: Placement;
  ramp: ColorRamp;
  trimRamp: ColorRamp;
  colors: ArtColors;
  pattern: "stripes" | "dots" | "zigzags";
};

const CONE_PATH = "M0-140L50 0Q0 18-50 0Z";
const SHADE_PATH = "M0-140L50 0Q36 5 22 7Q22-60 0-140Z";
const STRIPES_PATH =
  "M-16-95Q0-98 11-109L15-98Q0-86-21-82ZM-27-64Q0-66 21-81L25-69Q0-52-32-50ZM-39-31Q0-31 31-53L36-40Q2-16-44-17Z";
const ZIGZAGS_PATH =
  "M-17-92L-9-84L0-93L9-84L17-92L20-84L9-73L0-82L-9-73L-20-84ZM-29-58L-19-66L-9-56L0-65L9-56L19-66L29-58L33-48L29-46L19-55L9-45L0-54L-9-45L-19-55L-29-46L-33-48ZM-38-34L-29-26L-19-36L-9-26L0-35L9-26L19-36L29-26L38-34L41-26L29-15L19-25L9-15L0-24L-9-15L-19-25L-29-15L-41-26Z";
const POMPOM_TUFT_PATH = "M0 2C-9-8-7-19 0-19C7-19 9-8 0 2Z";
const POMPOM_CENTER = { x: 0, y: -138 };
const DOTS: readonly Placement[] = [
  { x: 0, y: -100 },
  { x: -12, y: -75 },
  { x: 13, y: -74 },
  { x: 0, y: -51 },
  { x: -24, y: -48 },
  { x: 25, y: -47 },
  { x: -13, y: -24 },
  { x: 14, y: -23 }
];
const RUFFLES: readonly Placement[] = [
  { x: -46, y: 0 },
  { x: -31, y: 4 },
  { x: -16, y: 7 },
  { x: 0, y: 8 },
  { x: 16, y: 7 },
  { x: 31, y: 4 },
  { x: 46, y: 0 }
];

/** A paper cone with a ruffle and a pompom: 112 wide and 157 tall, with its brim at the origin. */
export function PartyHat({ placement, ramp, trimRamp, colors, pattern }: PartyHatProps): ReactNode {
  const patternPaths = {
    stripes: STRIPES_PATH,
    zigzags: ZIGZAGS_PATH,
    dots: repeatPath(buildCirclePath(0, 0, 6), DOTS)
  };
  const tufts = createRadialPlacements(9).map((tuft) => ({ ...tuft, ...POMPOM_CENTER }));
  return (
    <G transform={formatTransform(placement)}>
      <Path d={CONE_PATH} fill={ramp.base} />
      <Path d={patternPaths[pattern]} fill={colors.white} />
      <Path d={SHADE_PATH} fill={ramp.deep} fillOpacity={0.3} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 10), RUFFLES) + repeatPath(POMPOM_TUFT_PATH, tufts)}
        fill={trimRamp.base}
      />
      <Path
        d={repeatPath(buildCirclePath(-2, -3, 4), [...RUFFLES, { ...POMPOM_CENTER, scale: 1.6 }])}
        fill={trimRamp.light}
      />
    </G>
  );
}
