import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";

type SteamProps = { placement: Placement; ramp: ColorRamp };

export const STEAM_HEIGHT = 620;

const WISPS_PATH =
  "M-34 0C-76-56-62-104-36-146C-22-168-20-190-28-214C-4-188-6-160-20-136C-46-92-60-56-34 0ZM34 0C16-50 50-82 72-118C90-148 88-180 72-212C106-180 108-142 88-108C66-72 28-48 34 0Z";
const RISING_RIBBON_PATH =
  "M0 6C-44-70 2-116 20-164C40-218-10-262-14-322C-17-376 16-410 52-444C84-474 112-506 108-548C104-594 48-602 26-540C36-622 120-620 126-550C130-498 96-466 60-436C26-406-2-374 4-324C10-266 66-224 42-158C24-110-30-68 0 6Z";
const FALLING_RIBBON_PATH =
  "M27-538C4-588-46-574-46-530C-46-482 4-456 38-424C76-388 76-344 46-306C66-348 62-382 30-416C-4-450-64-472-64-530C-62-596 14-606 27-538Z";

/** Steam that rises from the origin and curls into a heart, from x = -64 to 126. */
export function Steam({ placement, ramp }: SteamProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={WISPS_PATH} fill={mixColors(ramp.light, ramp.faint, 0.3)} />
      <Path
        d={RISING_RIBBON_PATH + FALLING_RIBBON_PATH}
        fill={mixColors(ramp.light, ramp.base, 0.3)}
      />
    </G>
  );
}
