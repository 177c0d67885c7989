import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { buildCylinderPath, createRimPlacements } from "./cakeGeometry";
import type { ColorRamp } from "../../../types/artwork";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

const PLATE_RIM = { y: -122, radius: 262 };
const PEDESTAL_PATH =
  "M-70-100H70C44-82 20-76 20-62C32-58 32-46 22-42C30-24 70-22 104-12C116-8 114 0 104 2Q0 18-104 2C-114 0-116-8-104-12C-70-22-30-24-22-42C-32-46-32-58-20-62C-20-76-44-82-70-100Z";
const PEDESTAL_SHADE_PATH =
  "M-70-100H70C44-82 20-76 20-62C32-58 32-46 22-42C30-24 70-22 104-12C116-8 114 0 104 2Q0 18-104 2Q-10 8 56-6C34-14 10-24 8-42C16-48 16-56 8-61L-20-62C-20-76-44-82-70-100Z";
const GLINT_PATH =
  "M-14-38C-20-20-48-14-72-9C-48-20-26-24-14-38ZM-14-57Q-24-52-15-46Q-17-52-14-57Z";

/** A pedestal with its foot at the origin and a scalloped plate, 524 wide, at y = -122. */
export function CakeStand({ ramp }: { ramp: ColorRamp }): ReactNode {
  const scallops = createRimPlacements({ ...PLATE_RIM, y: PLATE_RIM.y + 8 }, 19);
  return (
    <>
      <Path d={PEDESTAL_PATH} fill={ramp.base} />
      <Path d={PEDESTAL_SHADE_PATH} fill={ramp.dark} />
      <Path
        d={buildCylinderPath(PLATE_RIM, 12) + repeatPath(buildCirclePath(0, 0, 14), scallops)}
        fill={ramp.base}
      />
      <Path
        d={
          buildCylinderPath(PLATE_RIM, 0) +
          repeatPath(buildCirclePath(0, 4, 3), scallops) +
          GLINT_PATH
        }
        fill={ramp.light}
      />
    </>
  );
}
