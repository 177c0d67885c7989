import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, BackdropProps } from "../../../types/artwork";
import type { Size } from "../../../types/geometry";
import { getContrastRamp } from "../../derivedRamps";
import { Confetti } from "../../motifs/party/Confetti";
import { Gift } from "../../motifs/party/Gift";
import { PartyHat } from "../../motifs/party/PartyHat";
import { RoundStroke } from "../../motifs/RoundStroke";
import { GinghamTabletop } from "../../motifs/table/GinghamTabletop";
import { TieredCake } from "../../motifs/table/TieredCake";
import { getContentRects, getTextEdges } from "../../paths/layoutBounds";
import {
  createRadialPlacements,
  formatTransform,
  ORIGIN,
  type Placement
} from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { scatterPlacements } from "../../paths/scatter";

type PartProps = { placement: Placement; colors: ArtColors };

/** From the foot of the cake stand to the top of the paper fan, at scale 1. */
const SCENE_HEIGHT = 668;
/** The distance from the table's far edge to the foot of the cake stand. */
const CAKE_INSET = 56;
const TABLE_DEPTH = 90;
const CONFETTI_CLEARANCE = 24;
const FAN_RADIUS = 432;
const PLEAT_COUNT = 36;
const SCALLOP_PATH = "M0 0L-36-400C-32-440 32-440 36-400Z";
const PLEAT_PATH = "M0 0V-430C17-430 33-420 35-400Z";

export function getTableTop(cardSize: Size): number {
  return Math.ceil(cardSize.height) - TABLE_DEPTH;
}

/** A pleated paper fan of radius `FAN_RADIUS`, centered on the origin. */
function PaperFan({ placement, colors }: PartProps): ReactNode {
  const pleats = createRadialPlacements(PLEAT_COUNT);
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d={repeatPath(SCALLOP_PATH, pleats)}
        fill={colors.isDark ? colors.foliage.faint : colors.foliage.pale}
      />
      <Path d={repeatPath(PLEAT_PATH, pleats)} fill={colors.foliage.base} fillOpacity={0.16} />
      <RoundStroke
        d={repeatPath("M0-413v0.1", pleats)}
        stroke={colors.background}
        strokeWidth={11}
      />
    </G>
  );
}

/** Gifts on both sides of a cake that stands on the origin. */
function GiftPiles({ colors }: { colors: ArtColors }): ReactNode {
  const contrast = getContrastRamp(colors);
  const { foliage } = colors;
  return (
    <>
      <Gift
        placement={{ x: -388, y: -6 }}
        size={{ width: 196, height: 138 }}
        ramp={foliage}
        ribbonRamp={colors.red}
        pattern="chevrons"
        hasBow={false}
      />
      <Gift
        placement={{ x: -376, y: -144 }}
        size={{ width: 140, height: 116 }}
        ramp={contrast}
        ribbonRamp={colors.red}
        pattern="dots"
      />
      <Gift
        placement={{ x: 408, y: -18 }}
        size={{ width: 158, height: 212 }}
        ramp={colors.red}
        ribbonRamp={contrast}
        pattern="sparkles"
      />
      <PartyHat
        placement={{ x: 316, y: -8, scale: 0.92 }}
        ramp={foliage}
        trimRamp={contrast}
        colors={colors}
        pattern="stripes"
      />
    </>
  );
}

export function LayerCakeBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { width, photoSlot } = layout;
  const tableTop = getTableTop(layout);
  const textBottom = getTextEdges(layout).bottom;
  const baseY = tableTop + CAKE_INSET;
  const scale = (baseY - textBottom) / SCENE_HEIGHT;
  const fanRadius = FAN_RADIUS * scale;
  const fan = { x: (photoSlot ? 0.72 : 0.5) * width, y: textBottom + fanRadius, scale };
  const confetti = scatterPlacements({
    area: { x: 0, y: 0, width, height: tableTop - 200 },
    spacing: 58,
    seed: 9,
    excludedRects: getContentRects(layout, CONFETTI_CLEARANCE)
  }).filter(({ x, y }) => Math.hypot(x - fan.x, y - fan.y) > fanRadius + CONFETTI_CLEARANCE);
  return (
    <>
      <Confetti placements={confetti} colors={colors} />
      <PaperFan placement={fan} colors={colors} />
      <GinghamTabletop top={tableTop} depth={TABLE_DEPTH} ramp={colors.petal} colors={colors} />
      {!photoSlot && (
        <G transform={formatTransform({ x: width / 2, y: baseY, scale })}>
          <GiftPiles colors={colors} />
          <TieredCake placement={ORIGIN} colors={colors} />
        </G>
      )}
    </>
  );
}
