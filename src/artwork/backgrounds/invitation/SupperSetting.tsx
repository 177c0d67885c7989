import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { SupperBouquet, SupperPosy } from "./SupperFlowers";
import { SupperTable } from "./SupperTable";
import type { BackdropProps } from "../../../types/artwork";
import type { Size } from "../../../types/geometry";
import { Candlestick } from "../../motifs/table/Candlestick";
import { WineGlass } from "../../motifs/table/WineGlass";
import { formatTransform, ORIGIN, type Placement } from "../../paths/placement";

/** Returns the placement of the table's top, which is larger on taller cards. */
function getTablePlacement({ width, height }: Size): Placement & { scale: number } {
  const scale = height / 1230;
  return { x: width / 2, y: height - 108 * scale, scale };
}

/** The laid table. A photo replaces the bouquet, and the candles move apart to flank it. */
export function SupperSetting({ colors, layout }: BackdropProps): ReactNode {
  const { petal, gold } = colors;
  const { photoSlot } = layout;
  const table = getTablePlacement(layout);
  const centerpieceRadius = photoSlot ? photoSlot.rect.width / 2 / table.scale : 180;
  return (
    <G transform={formatTransform(table)}>
      <SupperTable placement={ORIGIN} colors={colors} />
      {[false, true]
        .map((isMirrored) => ({ ...ORIGIN, isMirrored }))
        .map((side, index) => (
          <G key={index} transform={formatTransform(side)}>
            <Candlestick
              placement={{ x: centerpieceRadius + 56, y: -10, scale: side.isMirrored ? 1 : 0.9 }}
              ramp={petal}
              colors={colors}
            />
            {!photoSlot && (
              <Candlestick
                placement={{ x: 292, y: 4, scale: side.isMirrored ? 0.8 : 1.04 }}
                ramp={petal}
                colors={colors}
              />
            )}
            <WineGlass
              placement={{ x: photoSlot ? centerpieceRadius + 126 : 362, y: 14 }}
              ramp={side.isMirrored ? colors.red : gold}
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
  );
}
