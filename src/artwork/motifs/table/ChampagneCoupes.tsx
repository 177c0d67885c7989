import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import type { Placement } from "../../paths/placement";
import { buildSymmetricPath, repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

type ChampagneCoupesProps = { placements: readonly Placement[]; colors: ArtColors };

export const COUPE_SIZE = { width: 200, height: 190 };

const BOWL_PATH = "M-97-188H97C99-136 58-106 0-104C-58-106-99-136-97-188Z";
const STEM_PATH =
  "M-24-107Q-6-100-5-84Q-15-75-5-66C-3-54-3-44-6-32C-9-14-34-12-54-6V0H54V-6C34-12 9-14 6-32C3-44 3-54 5-66Q15-75 5-84Q6-100 24-107Z";
const STEM_SHADE_PATH =
  "M8-107Q0-98 1-84Q6-75 1-66V-32Q2-10 22 0H54V-6C34-12 9-14 6-32C3-44 3-54 5-66Q15-75 5-84Q6-100 24-107Z";
const CHAMPAGNE_PATH = "M-90-170H90C82-132 48-112 0-110C-48-112-82-132-90-170Z";
const CHAMPAGNE_SHADE_PATH = "M90-170C82-132 48-112 0-110Q-34-112-56-124C6-114 54-132 64-170Z";
const FOAM_PATH = "M-90-170C-60-180 60-180 90-170C60-160-60-160-90-170Z";
const FACETS_PATH =
  "M0-146Q11-146 13-135L4-112M13-135Q27-154 37-136Q29-122 14-113M37-136Q55-156 61-139Q47-122 27-115";
const SHEEN_PATH = "M-83-160Q-76-140-60-130M-40-153h.1M22-154h.1M46-157h.1";
const GILDING_PATH = "M-97-188H97M-54-2H54M-9-75H9";

/** One cut-glass coupe of `COUPE_SIZE` per placement, with the center of its foot at the origin. */
export function ChampagneCoupes({ placements, colors }: ChampagneCoupesProps): ReactNode {
  const { amber, yellow, white } = colors;
  return (
    <>
      <Path d={repeatPath(STEM_PATH, placements)} fill={white} />
      <Path d={repeatPath(STEM_SHADE_PATH, placements)} fill={amber.light} />
      <Path
        d={repeatPath(BOWL_PATH, placements)}
        fill={white}
        fillOpacity={0.4}
        stroke={white}
        strokeWidth={3}
      />
      <Path
        d={repeatPath(CHAMPAGNE_PATH, placements)}
        fill={mixColors(yellow.light, amber.base, 0.35)}
      />
      <Path d={repeatPath(CHAMPAGNE_SHADE_PATH, placements)} fill={amber.base} />
      <Path d={repeatPath(FOAM_PATH, placements)} fill={yellow.pale} />
      <RoundStroke
        d={repeatPath(buildSymmetricPath(FACETS_PATH), placements)}
        stroke={yellow.pale}
        strokeWidth={2}
      />
      <RoundStroke d={repeatPath(SHEEN_PATH, placements)} stroke={white} strokeWidth={5} />
      <RoundStroke d={repeatPath(GILDING_PATH, placements)} stroke={amber.light} strokeWidth={5} />
    </>
  );
}
