import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { createCrustRamp } from "../../derivedRamps";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath, buildSymmetricPath, repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

type TeacupProps = {
  placement: Placement;
  ramp: ColorRamp;
  colors: ArtColors;
  pattern: "stripes" | "flowers";
  isEmpty?: boolean;
};

const SAUCER_PATH =
  "M-140-28C-110-44 110-44 140-28C122-12 84-8 56-6L52 1H-52L-56-6C-84-8-122-12-140-28Z";
const SAUCER_TOP_PATH = "M-140-29C-120-48 120-48 140-29C120-12-120-12-140-29Z";
const HANDLE_PATH = "M98-128C122-156 160-142 154-110C149-84 110-82 80-66";
const BOWL_PATH =
  "M-106-152C-106-96-84-56-40-39L-46-29C-30-21 30-21 46-29L40-39C84-56 106-96 106-152Z";
const BOWL_SHADE_PATH =
  "M106-152C106-96 84-56 40-39L46-29C30-21-30-21-46-29L-40-39C30-38 76-78 78-152Z";
const RIM_PATH = "M-106-152C-104-178 104-178 106-152C104-126-104-126-106-152Z";
const TEA_PATH = "M-88-144C-64-164 64-164 88-144C50-131-50-131-88-144Z";
const STRIPES_PATH =
  "M8-134H26Q24-76 11-42H3Q8-80 8-134ZM44-136L61-138Q57-76 26-44L19-43Q42-78 44-136ZM77-140L91-144Q86-76 38-46L33-45Q72-78 77-140Z";
const FLOWER_PETAL_PATH = "M0-3C-9-8-7-17 0-17C7-17 9-8 0-3Z";
const FLOWERS: Placement[] = [
  { x: -76, y: -114, rotation: 20, scale: 0.9 },
  { x: -27, y: -107 },
  { x: 27, y: -107, rotation: 30 },
  { x: 76, y: -114, scale: 0.9 },
  { x: -47, y: -73, rotation: 40, scale: 0.85 },
  { x: 0, y: -66, rotation: 10, scale: 0.95 },
  { x: 47, y: -73, rotation: 50, scale: 0.85 }
];

/** A cup of tea on a saucer, 300 wide and 172 tall. The origin is under the saucer. */
export function Teacup({ placement, ramp, colors, pattern, isEmpty }: TeacupProps): ReactNode {
  const patternPath =
    pattern === "stripes"
      ? buildSymmetricPath(STRIPES_PATH)
      : repeatPath(buildRadialPath(FLOWER_PETAL_PATH, 5), FLOWERS);
  return (
    <G transform={formatTransform(placement)}>
      <Path d={SAUCER_PATH} fill={ramp.dark} />
      <Path
        d={SAUCER_TOP_PATH}
        fill={colors.white}
        stroke={ramp.base}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <RoundStroke d={HANDLE_PATH} stroke={ramp.dark} strokeWidth={13} />
      <Path d={BOWL_PATH} fill={ramp.base} />
      <Path d={patternPath} fill={colors.white} />
      <Path d={BOWL_SHADE_PATH} fill={ramp.deep} fillOpacity={0.22} />
      <Path d={RIM_PATH} fill={colors.white} stroke={ramp.dark} strokeWidth={5} />
      <Path d={TEA_PATH} fill={isEmpty ? ramp.pale : createCrustRamp(colors).deep} />
    </G>
  );
}
