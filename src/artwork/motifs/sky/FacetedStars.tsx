import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import type { Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";

type FacetedStarsProps = { placements: readonly Placement[]; ramp: ColorRamp };

const STAR_PATH =
  "M0-50L12.9-17.8L47.6-15.5L20.9 6.8L29.4 40.5L0 22L-29.4 40.5L-20.9 6.8L-47.6-15.5L-12.9-17.8Z";
const FACET_PATH = "M0 0V-50L12.9-17.8Z";
const HIGHLIGHT_PATH = "M0 0V-50L-12.9-17.8ZM0 0L47.6-15.5L12.9-17.8Z";

/** Beveled five-pointed stars of radius 50, each centered on its placement. */
export function FacetedStars({ placements, ramp }: FacetedStarsProps): ReactNode {
  const facetsPath = buildRadialPath(FACET_PATH, 5);
  return (
    <>
      <Path d={repeatPath(STAR_PATH, placements)} fill={ramp.light} />
      <Path d={repeatPath(HIGHLIGHT_PATH, placements)} fill={ramp.pale} fillOpacity={0.4} />
      <Path d={repeatPath(facetsPath, placements)} fill={ramp.dark} />
    </>
  );
}
