import type { ReactNode } from "react";
import { Ellipse, Path } from "react-native-svg";

import { getIdentityColors } from "./identityColors";
import { IllustrationSvg } from "./parts/IllustrationSvg";
import { Wren } from "./parts/Wren";
import { RoundStroke } from "../motifs/RoundStroke";

const BASKET_PATH = "M-98-22H98L74 148C60 168-60 168-74 148Z";
const BASKET_SHADE_PATH = "M50-22H98L74 148Q66 158 36 161Z";
const WEAVE_PATH = "M-90 14Q0 44 90 14M-85 50Q0 80 85 50M-80 86Q0 116 80 86M-75 122Q0 150 75 122";
const ALTERNATE_WEAVE_PATH = "M-74 36Q0 60 78 35M-69 72Q0 95 72 71M-64 108Q0 130 70 107";
const BASE_PATH = "M-73 147C-56 165 56 165 73 147";
const INNER_RIBS_PATH = "M-72-36L-68-8M-44-42L-42-2M-15-44V0M15-44V0M44-42L42-2M72-36L68-8";

const SPARKLE_PLACEMENTS = [
  { x: -120, y: -96, scale: 1.9 },
  { x: -70, y: -140, scale: 1.1 },
  { x: 158, y: 30, scale: 1.3 }
];

/** An empty wicker wastebasket, with the wren perched on its rim. */
export function EmptyTrashIllustration({ size }: { size: number }): ReactNode {
  const { brand, peony } = getIdentityColors();
  return (
    <IllustrationSvg size={size} sparkles={SPARKLE_PLACEMENTS}>
      <Path d={BASKET_PATH} fill={peony.gold.light} />
      <Path d={BASKET_SHADE_PATH} fill={peony.gold.base} fillOpacity={0.6} />
      <RoundStroke
        d={WEAVE_PATH}
        stroke={brand.accent.base}
        strokeWidth={7}
        strokeDasharray="13 17"
      />
      <RoundStroke
        d={ALTERNATE_WEAVE_PATH}
        stroke={peony.gold.pale}
        strokeWidth={7}
        strokeDasharray="13 17"
      />
      <RoundStroke d={BASE_PATH} stroke={brand.accent.base} strokeWidth={10} />
      <Ellipse cy={-22} rx={98} ry={24} fill={brand.accent.deep} />
      <RoundStroke d={INNER_RIBS_PATH} stroke={brand.accent.base} strokeWidth={3} />
      <Ellipse
        cy={-22}
        rx={98}
        ry={24}
        fill="none"
        stroke={brand.secondary.base}
        strokeWidth={14}
      />
      <Ellipse
        cy={-22}
        rx={98}
        ry={24}
        fill="none"
        stroke={brand.secondary.pale}
        strokeWidth={14}
        strokeDasharray="3 12"
      />
      <Wren placement={{ x: 52, y: -104, scale: 0.66, isMirrored: true }} />
    </IllustrationSvg>
  );
}
