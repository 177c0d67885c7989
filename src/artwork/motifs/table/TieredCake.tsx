import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { BirthdayCandles } from "./BirthdayCandles";
import { createRimPlacements } from "./cakeGeometry";
import { CakeStand } from "./CakeStand";
import { CakeTier } from "./CakeTier";
import { DripIcing } from "./DripIcing";
import { RoundBerries } from "./RoundBerries";
import { Strawberries } from "./Strawberries";
import type { ArtColors } from "../../../types/artwork";
import { createWhiteRamp, getContrastRamp } from "../../derivedRamps";
import { formatTransform, type Placement, selectByStride } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { scatterPlacements } from "../../paths/scatter";
import { buildCirclePath } from "../../paths/shapes";
import { Blossoms } from "../botanical/Blossoms";
import { Leaves } from "../botanical/Leaves";
import { RoundStroke } from "../RoundStroke";

type TierProps = { colors: ArtColors };
type TieredCakeProps = { placement: Placement; colors: ArtColors };

const BOTTOM_RIM = { y: -258, radius: 218 };
const MIDDLE_RIM = { y: -384, radius: 158 };
const TOP_RIM = { y: -484, radius: 104 };

const SWAG_PATH = "M-43 6C-30 42 30 42 43 6C38 62-38 62-43 6Z";
const SWAG_PEARLS_PATH = "M-39 44C-24 72 24 72 39 44";
const SPRINKLE_PATH = "M-4 0H4";

const CANDLES: readonly Placement[] = [
  { x: -72, y: -484, scale: 0.86, rotation: -4 },
  { x: -37, y: -481, scale: 0.98, rotation: -2 },
  { x: 0, y: -480, scale: 1.08 },
  { x: 37, y: -481, scale: 0.98, rotation: 2 },
  { x: 72, y: -484, scale: 0.86, rotation: 4 }
];
const LEAVES: readonly Placement[] = [
  { x: -192, y: -268, scale: 0.62, rotation: -72 },
  { x: -180, y: -288, scale: 0.6, rotation: -28 },
  { x: 134, y: -396, scale: 0.56, rotation: 70 },
  { x: 124, y: -412, scale: 0.54, rotation: 26 },
  { x: 186, y: -262, scale: 0.5, rotation: 48 }
];
const STRAWBERRIES: readonly Placement[] = [
  { x: -182, y: -278, scale: 0.38, rotation: -20 },
  { x: -132, y: -264, scale: 0.34, rotation: 24 },
  { x: 124, y: -404, scale: 0.36, rotation: 20 },
  { x: 176, y: -270, scale: 0.32, rotation: 16 }
];
const ROUND_BERRIES: readonly Placement[] = [
  { x: -203, y: -256 },
  { x: -100, y: -246, rotation: 40 },
  { x: -77, y: -243, scale: 0.8 },
  { x: 201, y: -257, scale: 0.9 }
];
const BLOSSOMS: readonly Placement[] = [
  { x: -160, y: -247, scale: 0.21 },
  { x: 94, y: -386, scale: 0.22, rotation: 20 },
  { x: -128, y: -392, scale: 0.19, rotation: 40 }
];

function SwagTier({ colors }: TierProps): ReactNode {
  const swags = createRimPlacements({ ...BOTTOM_RIM, radius: BOTTOM_RIM.radius - 6 }, 5);
  const beads = createRimPlacements({ ...BOTTOM_RIM, radius: BOTTOM_RIM.radius + 3 }, 32);
  return (
    <CakeTier rim={BOTTOM_RIM} height={134} ramp={colors.red} colors={colors}>
      <Path d={repeatPath(SWAG_PATH, swags)} fill={colors.white} />
      <RoundStroke
        d={repeatPath(SWAG_PEARLS_PATH, swags)}
        stroke={colors.red.pale}
        strokeWidth={6.5}
        strokeDasharray="0.1 11.4"
      />
      <Path d={repeatPath(buildCirclePath(0, 2, 7.5), beads)} fill={colors.red.pale} />
    </CakeTier>
  );
}

function SprinkleTier({ colors }: TierProps): ReactNode {
  const contrast = getContrastRamp(colors);
  const sprinkleRamps = [colors.red, colors.foliage, contrast];
  const sprinkles = scatterPlacements({
    area: { x: -152, y: -326, width: 304, height: 66 },
    spacing: 23,
    seed: 3
  });
  return (
    <CakeTier rim={MIDDLE_RIM} height={124} ramp={createWhiteRamp(colors)} colors={colors}>
      {sprinkleRamps.map((ramp, rampIndex) => (
        <RoundStroke
          key={ramp.base}
          d={repeatPath(SPRINKLE_PATH, selectByStride(sprinkles, sprinkleRamps.length, rampIndex))}
          stroke={ramp.base}
          strokeWidth={4.5}
        />
      ))}
      <DripIcing rim={MIDDLE_RIM} maxLength={56} ramp={contrast} />
    </CakeTier>
  );
}

/** A three-tier cake with lit candles on a stand: 524 wide and 620 tall, standing on the origin. */
export function TieredCake({ placement, colors }: TieredCakeProps): ReactNode {
  const contrast = getContrastRamp(colors);
  return (
    <G transform={formatTransform(placement)}>
      <CakeStand ramp={colors.foliage} />
      <SwagTier colors={colors} />
      <SprinkleTier colors={colors} />
      <CakeTier rim={TOP_RIM} height={98} ramp={colors.foliage} colors={colors}>
        <DripIcing rim={TOP_RIM} maxLength={44} ramp={createWhiteRamp(colors)} />
      </CakeTier>
      <BirthdayCandles placements={CANDLES} ramp={colors.petal} colors={colors} />
      <Leaves placements={LEAVES} ramp={colors.foliage} />
      <Strawberries placements={STRAWBERRIES} colors={colors} />
      <RoundBerries placements={ROUND_BERRIES} ramp={contrast} />
      <Blossoms placements={BLOSSOMS} ramp={createWhiteRamp(colors)} colors={colors} />
    </G>
  );
}
