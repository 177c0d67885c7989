import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildSymmetricPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type ButterflyProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const FOREWING_PATH = "M3-8C18-46 54-78 88-76C104-74 100-54 93-40C89-28 90-14 78-4C58 8 26 4 3 2Z";
const FOREWING_CELLS_PATH =
  "M9-11C24-40 48-62 70-64C78-62 76-54 70-50ZM11-8L70-45C80-46 80-32 73-29ZM11-4L70-24C78-22 74-12 66-9C50-3 30-3 11-4Z";
const HINDWING_PATH =
  "M3 0C30-6 66-2 74 20C78 32 72 40 66 43C66 54 58 60 51 60C52 70 50 80 44 80C39 79 39 70 36 64C16 60 6 32 3 0Z";
const HINDWING_CELLS_PATH =
  "M10 8C34 8 58 12 60 24C58 36 34 24 10 8ZM10 12C30 26 50 38 44 48C32 54 18 34 10 12Z";
const BODY_PATH =
  "M0-34C8-34 9-25 5-21C10-12 8 0 5 6C8 20 4 38 0 44C-4 38-8 20-5 6C-8 0-10-12-5-21C-9-25-8-34 0-34Z";
const ANTENNA_PATH = "M2-32C5-48 10-62 20-66C25-67 25-61 21-61";

/** A butterfly with open wings, 200 wide and 160 tall, centered on the origin. */
export function Butterfly({ placement, ramp, colors }: ButterflyProps): ReactNode {
  const edgeRamp = ramp === colors.petal ? colors.gold : colors.petal;
  const spotsPath = [
    buildCirclePath(86, -64, 4.5),
    buildCirclePath(86, -49, 3),
    buildCirclePath(82, -27, 2.6),
    buildCirclePath(66, 32, 3),
    buildCirclePath(55, 49, 3)
  ].join("");
  return (
    <G transform={formatTransform(placement)}>
      <Path d={buildSymmetricPath(HINDWING_PATH)} fill={edgeRamp.dark} />
      <Path d={buildSymmetricPath(HINDWING_CELLS_PATH)} fill={edgeRamp.light} />
      <Path d={buildSymmetricPath(FOREWING_PATH)} fill={edgeRamp.base} />
      <Path d={buildSymmetricPath(FOREWING_CELLS_PATH)} fill={ramp.base} />
      <Path d={buildSymmetricPath(spotsPath)} fill={colors.white} />
      <Path d={BODY_PATH} fill={colors.line} />
      <RoundStroke d={buildSymmetricPath(ANTENNA_PATH)} stroke={colors.line} strokeWidth={2.6} />
    </G>
  );
}
