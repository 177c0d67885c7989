import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { LaurelBranch } from "./LaurelBranch";
import type { ArtColors } from "../../../types/artwork";
import { formatTransform, ORIGIN, type Placement } from "../../paths/placement";
import { Bow } from "../ornaments/Bow";

type LaurelWreathProps = {
  placement: Placement;
  /** Radii of the stems' ellipse. The leaf spacing suits values from 300 to 400. */
  radiusX: number;
  radiusY: number;
  colors: ArtColors;
};

/** Two branches and a bow, centered on the origin and reaching 115 beyond the radii. */
export function LaurelWreath({ placement, ...branchProps }: LaurelWreathProps): ReactNode {
  const { radiusY, colors } = branchProps;
  return (
    <G transform={formatTransform(placement)}>
      <LaurelBranch placement={ORIGIN} {...branchProps} />
      <LaurelBranch placement={{ x: 0, y: 0, isMirrored: true }} {...branchProps} />

      <Bow hasLongTails placement={{ x: 0, y: radiusY, scale: 1.5 }} ramp={colors.red} />
    </G>
  );
}
