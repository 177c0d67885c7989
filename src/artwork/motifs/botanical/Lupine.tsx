import { once } from "es-toolkit/function";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type LupineProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const WHORL_COUNT = 11;
const OPEN_WHORL_COUNT = 7;
const STALK_PATH = "M-2.5 2Q-2-110 12-222Q3-110 2.5 2Z";
const SIDE_FLORETS_PATH =
  "M0 0C-12 4-36 0-38-17C-38-28-18-28 0 0ZM0 0C18-30 38-30 38-19C36-2 12 4 0 0Z";
const FLORET_SHADES_PATH = "M0 0C-12 4-36 0-38-17Q-22-12 0 0ZM0 0Q22-13 38-19C36-2 12 4 0 0Z";
const FRONT_FLORET_PATH = "M0 6C-15-2-13-21 0-23C13-21 15-2 0 6Z";

const getPaths = once(() => {
  const whorls = Array.from({ length: WHORL_COUNT }, (_, index) => ({
    x: 0.12 * index ** 2,
    y: index ** 2 - 32 * index,
    rotation: index,
    scale: 1 - 0.068 * index
  }));
  const openWhorls = whorls.slice(0, OPEN_WHORL_COUNT);
  return {
    florets: repeatPath(SIDE_FLORETS_PATH, openWhorls),
    shades: repeatPath(FLORET_SHADES_PATH, openWhorls),
    buds:
      repeatPath(SIDE_FLORETS_PATH, whorls.slice(OPEN_WHORL_COUNT)) +
      repeatPath(FRONT_FLORET_PATH, whorls)
  };
});

/** A tapering lupine spike, 76 wide and 230 tall. The origin is its base. */
export function Lupine({ placement, ramp, colors }: LupineProps): ReactNode {
  const paths = getPaths();
  return (
    <G transform={formatTransform(placement)}>
      <Path d={STALK_PATH} fill={colors.foliage.dark} />
      <Path d={paths.florets} fill={ramp.base} />
      <Path d={paths.shades} fill={ramp.dark} />
      <Path d={paths.buds} fill={ramp.light} />
    </G>
  );
}
