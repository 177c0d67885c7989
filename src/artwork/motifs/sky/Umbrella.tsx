import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type UmbrellaProps = {
  placement: Placement;
  ramp: ColorRamp;
  colors: ArtColors;
  /** Added to the length of the shaft. */
  shaftExtension?: number;
};

const LINING_PATH =
  "M-100 0L-60-20H60L100 0Q84 0 72 9Q54 2 38 13Q18 4 0 14Q-18 4-38 13Q-54 2-72 9Q-84 0-100 0Z";
const CANOPY_PATH =
  "M0-62C-54-62-92-38-100 0Q-84-12-66-3Q-46-16-24-5Q0-18 24-5Q46-16 66-3Q84-12 100 0C92-38 54-62 0-62Z";
const PALE_PANELS_PATH =
  "M0-62C-36-58-60-36-66-3Q-46-16-24-5C-22-32-14-52 0-62ZM0-62C36-58 60-36 66-3Q46-16 24-5C22-32 14-52 0-62Z";
const SHADE_PATH =
  "M0-62C54-62 92-38 100 0Q93-5 86-6C78-38 48-58 0-62ZM0-62C14-52 22-32 24-5Q20-7 16-8C16-30 11-50 0-62ZM0-62C36-58 60-36 66-3Q62-6 57-7C52-34 32-56 0-62ZM0-62C-14-52-22-32-24-5Q-27-7-31-8C-28-34-18-52 0-62Z";
const HEM_PATH = "M-94-9Q-82-16-68-11M-19-14Q0-23 20-13M68-11Q82-16 95-8";
const PALE_HEM_PATH = "M-60-12Q-44-20-27-13M28-13Q44-20 61-11";
const SHINE_PATH = "M-84-24Q-76-38-62-46";
const RIB_TIPS_PATH = "M-100 0h.1M-66-3h.1M-24-5h.1M24-5h.1M66-3h.1M100 0h.1M0-63V-71";
const HANDLE_PATH = "M0 68V88C0 101 17 101 17 88";

/** An open umbrella, 200 wide, from y = -73 to y = 100. The origin is the center of its rim. */
export function Umbrella({
  placement,
  ramp,
  colors,
  shaftExtension = 0
}: UmbrellaProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={LINING_PATH} fill={mixColors(ramp.dark, ramp.deep, 0.6)} />
      <RoundStroke
        d={`M0-20V${70 + shaftExtension}`}
        stroke={mixColors(colors.line, colors.background, 0.2)}
        strokeWidth={2.4}
      />
      <RoundStroke
        d={HANDLE_PATH}
        transform={formatTransform({ x: 0, y: shaftExtension })}
        stroke={ramp.deep}
        strokeWidth={5}
      />
      <Path d={CANOPY_PATH} fill={ramp.base} />
      <Path d={PALE_PANELS_PATH} fill={mixColors(ramp.pale, colors.white, 0.2)} />
      <Path d={SHADE_PATH} fill={ramp.dark} fillOpacity={0.35} />
      <RoundStroke d={HEM_PATH} stroke={colors.white} strokeWidth={2} strokeDasharray="0.1 4.6" />
      <RoundStroke d={PALE_HEM_PATH} stroke={ramp.base} strokeWidth={2} strokeDasharray="0.1 4.6" />
      <RoundStroke d={SHINE_PATH} stroke={ramp.light} strokeWidth={2.4} />
      <RoundStroke d={RIB_TIPS_PATH} stroke={ramp.deep} strokeWidth={3.8} />
    </G>
  );
}
