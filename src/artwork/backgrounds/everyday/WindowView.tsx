import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import type { ResolvedPhotoSlot } from "../../../types/scene";
import { mixColors } from "../../artColors";
import { createLightRamp } from "../../derivedRamps";
import { Swallow } from "../../motifs/animals/Swallow";
import { PoplarTrees } from "../../motifs/botanical/PoplarTrees";
import { PatternedShape } from "../../motifs/PatternedShape";
import { Cloud } from "../../motifs/sky/Cloud";
import { LightGlows } from "../../motifs/sky/LightGlows";
import { SunRays } from "../../motifs/sky/SunRays";
import { formatTransform, ORIGIN } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildPhotoOutlinePath, SPARKLE_PATH } from "../../paths/shapes";

type WindowViewProps = { opening: ResolvedPhotoSlot; colors: ArtColors };

/** The landscape is drawn for a window of this height, with the origin at its bottom center. */
const VIEW_HEIGHT = 500;
const FAR_HILL_PATH = "M-300-150C-200-230-90-200 0-168C100-136 200-220 300-190V0H-300Z";
const NEAR_HILL_PATH = "M-300-150C-160-160-80-110 40-124C140-136 220-150 300-120V0H-300Z";
const CRESCENT_PATH =
  "M100-422C170-416 178-316 108-304C82-300 58-314 48-336C100-316 142-380 100-422Z";
const TREE_PLACEMENTS = [
  { x: -112, y: -134, scale: 0.86 },
  { x: -72, y: -126, scale: 0.62 }
];
const STAR_PLACEMENTS = [
  { x: -70, y: -430, scale: 1.6 },
  { x: -150, y: -360 },
  { x: -56, y: -330, scale: 2 },
  { x: 44, y: -452 },
  { x: 196, y: -312, scale: 1.3 },
  { x: 84, y: -214, scale: 1.4 },
  { x: -40, y: -226, scale: 0.9 },
  { x: 62, y: -386, scale: 0.9 }
];

function DayLandscape({ colors }: { colors: ArtColors }): ReactNode {
  const { foliage, amber, petal } = colors;
  return (
    <>
      <G transform={formatTransform({ x: 100, y: -362, scale: 0.46 })}>
        <SunRays placement={ORIGIN} colors={colors} />
        <Circle r={100} fill={amber.base} stroke={amber.pale} strokeWidth={7} />
      </G>
      <Cloud
        placement={{ x: -130, y: -340, scale: 0.85 }}
        shape="flat"
        ramp={amber}
        colors={colors}
      />
      <Cloud
        placement={{ x: 170, y: -214, scale: 0.7, isMirrored: true }}
        shape="flat"
        ramp={amber}
        colors={colors}
      />
      <Swallow
        placement={{ x: -62, y: -424, scale: 0.5, rotation: -8 }}
        ramp={petal}
        colors={colors}
      />
      <Path d={FAR_HILL_PATH} fill={mixColors(foliage.pale, amber.pale, 0.45)} />
      <Path d={NEAR_HILL_PATH} fill={mixColors(foliage.light, foliage.pale, 0.7)} />
      <PoplarTrees placements={TREE_PLACEMENTS} ramp={createLightRamp(foliage)} />
    </>
  );
}

function NightLandscape({ colors }: { colors: ArtColors }): ReactNode {
  const { foliage, amber } = colors;
  return (
    <>
      <LightGlows centers={[{ x: 106, y: -360 }]} radius={110} color={foliage.faint} />
      <Path d={CRESCENT_PATH + repeatPath(SPARKLE_PATH, STAR_PLACEMENTS)} fill={amber.light} />
      <Path d={FAR_HILL_PATH} fill={foliage.faint} />
      <Path d={NEAR_HILL_PATH} fill={colors.backgroundTint} />
      <PoplarTrees
        placements={TREE_PLACEMENTS}
        ramp={{ ...foliage, base: foliage.deep, light: foliage.dark }}
      />
    </>
  );
}

/** A landscape behind glazing bars, for a card without a photo. Dark palettes show it at night. */
export function WindowView({ opening, colors }: WindowViewProps): ReactNode {
  const { x, y, width, height } = opening.rect;
  const centerX = x + width / 2;
  return (
    <PatternedShape
      pathData={buildPhotoOutlinePath(opening)}
      fill={colors.isDark ? colors.black : colors.amber.pale}
    >
      <G transform={formatTransform({ x: centerX, y: y + height, scale: height / VIEW_HEIGHT })}>
        {colors.isDark ? <NightLandscape colors={colors} /> : <DayLandscape colors={colors} />}
      </G>
      <Path
        d={`M${centerX} ${y}v${height}M${x} ${y + 0.47 * height}h${width}`}
        stroke={colors.white}
        strokeWidth={12}
      />
    </PatternedShape>
  );
}
