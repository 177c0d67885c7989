import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { SupperBouquet, SupperPosy } from "./SupperFlowers";
import { SupperPlates } from "./SupperPlates";
import type { BackdropProps } from "../../../types/artwork";
import type { ResolvedLayout } from "../../../types/scene";
import { createDarkRamp } from "../../derivedRamps";
import { Candlestick } from "../../motifs/table/Candlestick";
import { GinghamTabletop } from "../../motifs/table/GinghamTabletop";
import { TableSkirt } from "../../motifs/table/TableSkirt";
import { WineGlass } from "../../motifs/table/WineGlass";
import { formatTransform, ORIGIN, type Placement } from "../../paths/placement";

/** The card height at which the table has scale 1. */
const REFERENCE_HEIGHT = 1290;
const TABLE_DEPTH = 72;

/** Returns the placement of the table's top, which is lower under a photo. */
function getTablePlacement({
  width,
  height,
  photoSlot
}: ResolvedLayout): Placement & { scale: number } {
  const scale = height / REFERENCE_HEIGHT;
  return { x: width / 2, y: height - (photoSlot ? 88 : 128) * scale, scale };
}

/** The laid table. A photo replaces the bouquet, and the candles move apart to flank it. */
export function SupperSetting({ colors, layout }: BackdropProps): ReactNode {
  const { petal, amber } = colors;
  const clothRamp = colors.isDark ? createDarkRamp(petal) : petal;
  const { photoSlot } = layout;
  const table = getTablePlacement(layout);
  const centerpieceRadius = photoSlot ? photoSlot.rect.width / 2 / table.scale : 180;
  const tableDepth = TABLE_DEPTH * table.scale;
  const tableTop = table.y - tableDepth / 2;
  return (
    <>
      <GinghamTabletop top={tableTop} depth={tableDepth} ramp={clothRamp} colors={colors} />
      <TableSkirt top={tableTop + tableDepth} ramp={clothRamp} colors={colors} />
      <G transform={formatTransform(table)}>
        <SupperPlates placement={ORIGIN} colors={colors} />
        {[false, true].map((isMirrored, index) => (
          <G key={index} transform={formatTransform({ ...ORIGIN, isMirrored })}>
            <Candlestick
              placement={{ x: centerpieceRadius + 56, y: -10, scale: isMirrored ? 1 : 0.9 }}
              ramp={petal}
              colors={colors}
            />
            {!photoSlot && (
              <Candlestick
                placement={{ x: 292, y: 4, scale: isMirrored ? 0.8 : 1.04 }}
                ramp={petal}
                colors={colors}
              />
            )}
            <WineGlass
              placement={{ x: photoSlot ? centerpieceRadius + 126 : 362, y: 14 }}
              ramp={isMirrored ? colors.red : amber}
              colors={colors}
            />
            {photoSlot && (
              <SupperPosy
                placement={{ x: centerpieceRadius + 6, y: 4, scale: 0.9 }}
                colors={colors}
              />
            )}
          </G>
        ))}
        {!photoSlot && <SupperBouquet placement={{ x: 0, y: 2 }} colors={colors} />}
      </G>
    </>
  );
}
