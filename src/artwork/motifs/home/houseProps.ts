import type { ArtColors, ColorRamp } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";

/** Every house stands centered on its origin. */
export type HouseProps = {
  placement: Placement;
  wallRamp: ColorRamp;
  /** Colors the door and, where the house has them, the roof, shutters and awning. */
  trimRamp: ColorRamp;
  colors: ArtColors;
};
