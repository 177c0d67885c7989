import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type SongbirdProps = {
  placement: Placement;
  ramp: ColorRamp;
  colors: ArtColors;
  scarfRamp?: ColorRamp;
};

/** The body leans forward about a point above the feet. */
const LEAN_TRANSFORM = "rotate(11 0 -40)";

const FEET_PATH =
  "M-16-12V2M-25 9Q-24 0-16 0Q-8 0-7 9M-16 0V11M24-12V2M15 9Q16 0 24 0Q32 0 33 9M24 0V11";
const BODY_PATH =
  "M10-204C58-204 84-172 90-134C114-66 78-6 2-6C-66-6-108-52-92-108C-86-128-76-138-70-152C-58-184-30-204 10-204Z";
const BODY_SHADE_PATH =
  "M-92-108C-108-52-66-6 2-6C30-6 52-14 68-28C0-4-84-40-70-152C-76-138-86-128-92-108Z";
const BREAST_PATH =
  "M34-122C52-104 78-104 96-108C106-52 68-6 2-6C-30-18-46-50-34-82C-26-104 12-100 34-122Z";
const BREAST_SHADE_PATH = "M97-82C94-38 60-6 2-6C-12-11-23-20-30-32C16-10 78-26 97-82Z";
const SPECKLES_PATH = "M4-70q6 8 12 0M30-74q6 8 12 0M56-74q6 8 12 0M16-50q6 8 12 0M42-52q6 8 12 0";
const CROWN_HIGHLIGHT_PATH = "M-48-160C-38-184-14-196 12-193C-12-188-32-178-48-160Z";
const FEATHER_PATH = "M0 0C-12-28-22-70-13-92C-8-104 8-104 13-92C22-70 12-28 0 0Z";
const FEATHER_SHAFT_PATH = "M0-30V-86";
const WING_PATH =
  "M-42-112C-14-100-14-58-44-40C-58-32-74-30-84-36C-96-34-106-40-108-47C-118-48-124-56-123-63C-98-70-84-124-42-112Z";
const WING_MARKS_PATH = "M-62-68Q-82-52-104-49M-50-58Q-64-42-82-39M-70-92q2 12 14 8q4 12 16 4";
const EYES_PATH = "M-12-143Q2-130 12-147M52-149Q64-135 73-151";
const BEAK_PATH = "M23-133Q34-146 46-136L54-126Q36-120 23-133Z";
const LOWER_BEAK_PATH = "M25-131L48-126L40-115Q29-120 25-131Z";
const SCARF_PATH = "M-80-130C-30-100 44-98 93-120Q102-108 98-94C44-68-38-74-92-104Q-90-120-80-130Z";
const SCARF_END_PATH = "M-6-98L24-94C26-70 24-48 18-28L-14-34C-6-54-4-76-6-98Z";
const SCARF_STRIPES_PATH =
  "M-60-115l-8 18M-32-105l-5 19M48-102l2 19M74-108l4 19M-1-72l21 3M-4-53l21 3M-10-32l-3 9M2-30l-2 9M14-28l-2 9";

const OUTER_TAIL_FEATHERS = [
  { x: -66, y: -56, scale: 1.02, rotation: -78 },
  { x: -66, y: -62, scale: 1.08, rotation: -38 }
];
const MIDDLE_TAIL_FEATHERS = [{ x: -66, y: -58, scale: 1.22, rotation: -58 }];
const CREST_FEATHERS = [
  { x: 4, y: -196, scale: 0.3, rotation: -8 },
  { x: 2, y: -196, scale: 0.32, rotation: -42 },
  { x: 0, y: -194, scale: 0.26, rotation: -74 }
];

/** A round bird with closed eyes that leans right. It is 285 by 225 and perches on the origin. */
export function Songbird({ placement, ramp, colors, scarfRamp }: SongbirdProps): ReactNode {
  const { amber, red, white } = colors;
  const beakColor = mixColors(amber.dark, red.dark, 0.45);
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke d={FEET_PATH} stroke={amber.light} strokeWidth={6} />
      <G transform={LEAN_TRANSFORM}>
        <Path d={repeatPath(FEATHER_PATH, OUTER_TAIL_FEATHERS)} fill={ramp.deep} />
        <Path
          d={repeatPath(FEATHER_PATH, [...MIDDLE_TAIL_FEATHERS, ...CREST_FEATHERS])}
          fill={ramp.dark}
        />
        <RoundStroke
          d={repeatPath(FEATHER_SHAFT_PATH, [...OUTER_TAIL_FEATHERS, ...MIDDLE_TAIL_FEATHERS])}
          stroke={ramp.light}
          strokeWidth={2}
        />
        <Path d={BODY_PATH} fill={ramp.base} />
        <Path d={BODY_SHADE_PATH} fill={ramp.dark} fillOpacity={0.5} />
        <Path d={CROWN_HIGHLIGHT_PATH} fill={ramp.pale} />
        <Path d={BREAST_PATH} fill={white} />
        <Path d={BREAST_SHADE_PATH} fill={ramp.pale} />
        <RoundStroke d={SPECKLES_PATH} stroke={ramp.light} strokeWidth={3} />
        <Path d={WING_PATH} fill={mixColors(ramp.dark, ramp.deep, 0.4)} />
        <RoundStroke d={WING_MARKS_PATH} stroke={ramp.pale} strokeWidth={2.6} />
        <Path
          d={buildCirclePath(-18, -122, 13) + buildCirclePath(77, -125, 10)}
          fill={mixColors(red.base, red.light, 0.6)}
        />
        <Path d={LOWER_BEAK_PATH} fill={red.deep} />
        <Path d={BEAK_PATH} fill={beakColor} />
        <RoundStroke d={EYES_PATH} stroke={colors.black} strokeWidth={4} />
        {scarfRamp && (
          <>
            <Path d={SCARF_PATH} fill={scarfRamp.base} />
            <Path d={SCARF_END_PATH} fill={scarfRamp.dark} />
            <RoundStroke d={SCARF_STRIPES_PATH} stroke={scarfRamp.light} strokeWidth={5} />
          </>
        )}
      </G>
    </G>
  );
}
