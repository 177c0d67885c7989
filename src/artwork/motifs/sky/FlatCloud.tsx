import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type FlatCloudProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const CLOUD_PATH =
  "M-104 32C-118 30-112 6-90 9C-92-16-64-30-46-17C-42-56 18-62 28-22C44-34 70-22 70 2C86-4 100 6 100 18C118 16 122 32 108 32Z";
const SHADE_PATH =
  "M-111 25C-80 30-60 24-50 17C-30 28 6 26 20 15C44 28 84 29 116 26Q115 32 108 32H-104Q-110 31-111 25Z";
const CURLS_PATH = "M-46-17Q-36-10-36 1M28-22Q19-15 19-4M70 2Q63 5 60 12";

/** A long, flat-bottomed cloud shaded with `ramp`, 230 wide and 82 tall, centered on the origin. */
export function FlatCloud({ placement, ramp, colors }: FlatCloudProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={CLOUD_PATH} fill={colors.white} />
      <Path d={SHADE_PATH} fill={ramp.light} fillOpacity={0.6} />
      <RoundStroke d={CURLS_PATH} stroke={ramp.pale} strokeWidth={3} />
    </G>
  );
}
