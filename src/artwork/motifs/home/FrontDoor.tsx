import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type FrontDoorProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const SURROUND_PATH = "M-32 0V-6H-28V-11H-24V-76A24 24 0 0 1 24-76V-11H28V-6H32V0Z";
const DOOR_PATH = "M-19-11V-74H19V-11Z";
const PANELS_PATH = "M-14-69H-2V-48H-14ZM2-69H14V-48H2ZM-14-36H-2V-16H-14ZM2-36H14V-16H2Z";
const FANLIGHT_PATH = "M-18-78A18 17 0 0 1 18-78Z";
const FANLIGHT_BARS_PATH = "M0-78V-95M0-78L-13-90M0-78L13-90";
const MAIL_SLOT_PATH = "M-7-44H7V-40H-7Z";

/** A paneled door with a fanlight, 64 wide and 100 tall, standing centered on the origin. */
export function FrontDoor({ placement, ramp, colors }: FrontDoorProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={SURROUND_PATH} fill={colors.white} />
      <Path d={DOOR_PATH} fill={ramp.deep} />
      <Path d={PANELS_PATH} fill={ramp.dark} />
      <Path
        d={FANLIGHT_PATH + MAIL_SLOT_PATH + buildCirclePath(14, -42, 2.5)}
        fill={colors.amber.light}
      />
      <RoundStroke d={FANLIGHT_PATH + FANLIGHT_BARS_PATH} stroke={ramp.deep} strokeWidth={1.8} />
    </G>
  );
}
