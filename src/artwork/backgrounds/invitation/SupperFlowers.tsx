import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { createLightRamp, createWhiteRamp } from "../../derivedRamps";
import { BlossomSpray } from "../../motifs/botanical/BlossomSpray";
import { Leaves } from "../../motifs/botanical/Leaves";
import { Peony } from "../../motifs/botanical/Peony";
import { Poppy } from "../../motifs/botanical/Poppy";
import { Rose } from "../../motifs/botanical/Rose";
import { Sprigs } from "../../motifs/botanical/Sprigs";
import { RoundStroke } from "../../motifs/RoundStroke";
import { formatTransform, type Placement } from "../../paths/placement";

type SupperFlowersProps = { placement: Placement; colors: ArtColors };

const VASE_PATH =
  "M-84-92H84C82-52 48-36 14-32C8-18 20-12 44-6V0Q0 8-44 0V-6C-20-12-8-18-14-32C-48-36-82-52-84-92Z";
const FLUTES_PATH =
  "M-58-84Q-52-56-28-43M-28-84Q-24-58-13-42M0-84V-41M28-84Q24-58 13-42M58-84Q52-56 28-43M-13-30H13";
const SPRIG_PLACEMENTS = [
  { x: -30, y: -110, rotation: -62, scale: 0.92, isMirrored: true },
  { x: 30, y: -110, rotation: 56, scale: 0.92 },
  { x: -16, y: -130, rotation: -22, scale: 0.92, isMirrored: true }
];
const LEAF_PLACEMENTS = [
  { x: -84, y: -112, rotation: -122, scale: 0.95 },
  { x: 84, y: -112, rotation: 116 },
  { x: 10, y: -130, rotation: 168, scale: 0.7 },
  { x: -60, y: -180, rotation: -46 },
  { x: 6, y: -214, rotation: 8, scale: 0.9 }
];
const POSY_LEAF_PLACEMENTS = [
  { x: -20, y: -20, rotation: -88, scale: 0.8 },
  { x: 24, y: -18, rotation: 88, scale: 0.8 },
  { x: -4, y: -50, rotation: -22, scale: 0.85 }
];

/** A bouquet in a footed bowl, 400 wide and 310 tall, standing on the origin. */
export function SupperBouquet({ placement, colors }: SupperFlowersProps): ReactNode {
  const { amber, gold, petal, foliage } = colors;
  const whiteRamp = createWhiteRamp(colors);
  return (
    <G transform={formatTransform(placement)}>
      <Path d={VASE_PATH} fill={amber.base} />
      <RoundStroke d={FLUTES_PATH} stroke={amber.deep} strokeWidth={2.5} />
      <Sprigs placements={SPRIG_PLACEMENTS} ramp={foliage} />
      <BlossomSpray
        placement={{ x: 50, y: -186, rotation: 28, scale: 0.95 }}
        ramp={createLightRamp(petal)}
        colors={colors}
      />
      <Leaves placements={LEAF_PLACEMENTS} ramp={foliage} />
      <Poppy
        placement={{ x: -34, y: -212, scale: 0.48, rotation: -14 }}
        ramp={whiteRamp}
        colors={colors}
      />
      <Rose placement={{ x: 44, y: -196, scale: 0.42, rotation: 18 }} ramp={gold} />
      <Rose placement={{ x: -86, y: -136, scale: 0.5, rotation: -30 }} ramp={gold} />
      <Poppy
        placement={{ x: 90, y: -132, scale: 0.5, rotation: 20 }}
        ramp={whiteRamp}
        colors={colors}
      />
      <Peony placement={{ x: 0, y: -138, scale: 0.66 }} ramp={petal} colors={colors} />
    </G>
  );
}

/** A peony and leaves, 240 wide and 130 tall, lying on the origin. */
export function SupperPosy({ placement, colors }: SupperFlowersProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Leaves placements={POSY_LEAF_PLACEMENTS} ramp={colors.foliage} />

      <Peony placement={{ x: 0, y: -36, scale: 0.5 }} ramp={colors.petal} colors={colors} />
    </G>
  );
}
