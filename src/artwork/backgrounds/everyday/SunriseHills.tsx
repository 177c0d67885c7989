import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, BackdropProps } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createLightRamp, createWhiteRamp } from "../../derivedRamps";
import { Daisy } from "../../motifs/botanical/Daisy";
import { Leaves } from "../../motifs/botanical/Leaves";
import { PoplarTrees } from "../../motifs/botanical/PoplarTrees";
import { PatternedShape } from "../../motifs/PatternedShape";
import { RoundStroke } from "../../motifs/RoundStroke";
import { createLinearPlacements, formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

const FAR_LEFT_RIDGE_PATH = "M0-62C120-104 250-52 400-12C500 14 600 30 760 50";
const FAR_RIGHT_RIDGE_PATH = "M300 60C400 30 470 16 560-4C720-40 860-108 1000-76";
const MIDDLE_LEFT_RIDGE_PATH = "M0 44C160-6 340 26 520 74C620 100 700 120 840 160";
const MIDDLE_RIGHT_RIDGE_PATH = "M300 160C560 90 780 10 1000 44";
const NEAR_RIDGE_PATH = "M0 146C200 106 360 146 540 164C720 182 860 150 1000 132";
/** Closes a ridge below the bottom edge of the tallest card. */
const HILL_BASE_PATH = "V460H0Z";
const FURROW_PATH = "M0 0C-20 60-80 130-170 200";
const ARCH_PATH = "M-9 0Q0-15 9 0";
const TUFT_PATH = "M-3 0L-10-12M0 0V-17M3 0L10-12";

const TREE_PLACEMENTS = [
  { x: 62, y: -72, scale: 0.95 },
  { x: 108, y: -74, scale: 0.68 },
  { x: 885, y: -78, scale: 0.62 },
  { x: 928, y: -80, scale: 0.98 },
  { x: 972, y: -78, scale: 0.72 }
];

const DAISY_PLACEMENTS = [
  { x: 66, y: -178, scale: 0.6 },
  { x: 176, y: -108, scale: 0.48, rotation: 14 },
  { x: 272, y: -56, scale: 0.32 }
];
const DAISY_STEMS_PATH = "M66-178Q84-90 72 0M176-108Q152-60 156 0M272-56Q256-30 256 0";
const DAISY_LEAF_PLACEMENTS = [
  { x: 74, y: -22, rotation: -38, scale: 0.95 },
  { x: 73, y: -6, rotation: 26, scale: 0.85 },
  { x: 156, y: 0, rotation: 48, scale: 0.75 },
  { x: 256, y: 4, rotation: 62, scale: 0.6 }
];

/** Three daisies that rise from y = 0, to the right of the origin. */
function DaisyClump({ placement, colors }: { placement: Placement; colors: ArtColors }): ReactNode {
  const leafRamp = createLightRamp(colors.foliage);
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke d={DAISY_STEMS_PATH} stroke={leafRamp.base} strokeWidth={6} />
      <Leaves placements={DAISY_LEAF_PLACEMENTS} ramp={leafRamp} />
      {DAISY_PLACEMENTS.map((daisy) => (
        <Daisy key={daisy.x} placement={daisy} ramp={createWhiteRamp(colors)} colors={colors} />
      ))}
    </G>
  );
}

/** Five patterned hills and their daisies. `horizonY` is the lowest point of the skyline. */
export function SunriseHills({
  colors,
  layout,
  horizonY
}: BackdropProps & { horizonY: number }): ReactNode {
  const { foliage, gold, petal } = colors;
  const contourOffsets = createLinearPlacements(6, { x: 0, y: 22 }, { x: 0, y: 22 });
  const archRowPath = repeatPath(
    ARCH_PATH,
    createLinearPlacements(18, { x: 0, y: 0 }, { x: 38, y: 0 })
  );
  const tuftRowPath = repeatPath(
    TUFT_PATH,
    createLinearPlacements(12, { x: 0, y: 0 }, { x: 96, y: 0 })
  );
  const daisyScale = (layout.height - horizonY) / 245;
  return (
    <>
      <G transform={formatTransform({ x: 0, y: horizonY })}>
        <PoplarTrees placements={TREE_PLACEMENTS} ramp={foliage} />
        <PatternedShape pathData={FAR_LEFT_RIDGE_PATH + HILL_BASE_PATH} fill={petal.light}>
          <RoundStroke
            d={repeatPath(FAR_LEFT_RIDGE_PATH, contourOffsets)}
            stroke={petal.pale}
            strokeWidth={7}
            strokeDasharray="0.1 22"
          />
        </PatternedShape>
        <Path
          d={FAR_RIGHT_RIDGE_PATH + HILL_BASE_PATH}
          fill={colors.isDark ? petal.dark : mixColors(petal.base, petal.light, 0.15)}
        />
        <RoundStroke
          d={repeatPath(FAR_RIGHT_RIDGE_PATH, contourOffsets)}
          stroke={petal.light}
          strokeWidth={3.5}
        />
        <PatternedShape pathData={MIDDLE_LEFT_RIDGE_PATH + HILL_BASE_PATH} fill={foliage.light}>
          <RoundStroke
            d={repeatPath(
              archRowPath,
              createLinearPlacements(5, { x: 20, y: 44 }, { x: -19, y: 24 })
            )}
            stroke={foliage.pale}
            strokeWidth={3.5}
          />
        </PatternedShape>
        <PatternedShape pathData={MIDDLE_RIGHT_RIDGE_PATH + HILL_BASE_PATH} fill={gold.base}>
          <RoundStroke
            d={repeatPath(
              FURROW_PATH,
              createLinearPlacements(15, { x: 480, y: 10 }, { x: 46, y: 0 })
            )}
            stroke={gold.light}
            strokeWidth={13}
          />
        </PatternedShape>
        <Path
          d={NEAR_RIDGE_PATH + HILL_BASE_PATH}
          fill={colors.isDark ? foliage.deep : foliage.dark}
        />
        <RoundStroke
          d={repeatPath(
            tuftRowPath,
            createLinearPlacements(4, { x: 68, y: 208 }, { x: -48, y: 30 })
          )}
          stroke={mixColors(foliage.base, foliage.light, 0.4)}
          strokeWidth={3}
        />
      </G>
      <DaisyClump placement={{ x: 0, y: layout.height, scale: daisyScale }} colors={colors} />
      <DaisyClump
        placement={{
          x: layout.width,
          y: layout.height,
          scale: 0.84 * daisyScale,
          isMirrored: true
        }}
        colors={colors}
      />
    </>
  );
}
