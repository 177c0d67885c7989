import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type CloudProps = {
  placement: Placement;
  shape: keyof typeof CLOUD_SHAPES;
  ramp: ColorRamp;
  colors: ArtColors;
};

export const CLOUD_SHAPES = {
  round: {
    outline:
      "M-66 44C-108 46-112-12-70-14C-74-42-44-56-26-42C-12-74 46-68 48-26C66-34 82-20 78-6C110 2 106 46 68 44C56 56 32 56 20 48C6 58-16 58-28 48C-40 55-58 53-66 44Z",
    shade:
      "M-99 16C-98 32-86 45-66 44C-58 53-40 55-28 48C-16 58 6 58 20 48C32 56 56 56 68 44C88 45 99 33 99 20C92 32 78 36 64 31C52 43 32 43 20 34C4 45-16 44-28 34C-40 42-56 39-64 30C-80 34-94 28-99 16Z",
    detail: {
      d: "M-91 12C-90 0-78-8-61-6C-68-36-44-48-23-30C-12-66 42-60 40-13C60-28 76-16 68 0C82 2 90 8 91 16",
      strokeWidth: 1.8,
      strokeDasharray: "6 6"
    }
  },
  flat: {
    outline:
      "M-104 32C-118 30-112 6-90 9C-92-16-64-30-46-17C-42-56 18-62 28-22C44-34 70-22 70 2C86-4 100 6 100 18C118 16 122 32 108 32Z",
    shade:
      "M-111 25C-80 30-60 24-50 17C-30 28 6 26 20 15C44 28 84 29 116 26Q115 32 108 32H-104Q-110 31-111 25Z",
    detail: {
      d: "M-46-17Q-36-10-36 1M28-22Q19-15 19-4M70 2Q63 5 60 12",
      strokeWidth: 3,
      strokeOpacity: 0.5
    }
  }
};

/**
 * A white cloud shaded with `ramp`, centered on the origin: 200 by 120 if round, 230 by 82
 * if flat.
 */
export function Cloud({ placement, shape, ramp, colors }: CloudProps): ReactNode {
  const { outline, shade, detail } = CLOUD_SHAPES[shape];
  return (
    <G transform={formatTransform(placement)}>
      <Path d={outline} fill={colors.white} />
      <Path d={shade} fill={ramp.pale} />
      <RoundStroke {...detail} stroke={ramp.light} />
    </G>
  );
}
