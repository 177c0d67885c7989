import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { insetRect } from "../../../services/geometry/rects";
import type { BackdropProps } from "../../../types/artwork";
import type { Rect } from "../../../types/geometry";
import type { ResolvedLayout } from "../../../types/scene";
import { createLightRamp } from "../../derivedRamps";
import { DecoArch } from "../../motifs/ornaments/DecoArch";
import { DecoFans } from "../../motifs/ornaments/DecoFans";
import { DecoPlume, PLUME_SIZE } from "../../motifs/ornaments/DecoPlume";
import { DecoSunburst } from "../../motifs/ornaments/DecoSunburst";
import {
  buildSteppedRectPath,
  STEPPED_BORDER_WIDTH,
  SteppedBorder
} from "../../motifs/ornaments/SteppedBorder";
import { PatternedShape } from "../../motifs/PatternedShape";
import { COUPE_SIZE } from "../../motifs/table/ChampagneCoupes";
import { ChampagneTower } from "../../motifs/table/ChampagneTower";
import { getTextEdges } from "../../paths/layoutBounds";
import { buildRectPath } from "../../paths/shapes";

const BORDER_INSET = 24;
const LEDGE_HEIGHT = 15;
const ARCH_TOP = 100;
const ARCH_TO_TEXT_GAP = 30;
const ARCH_TO_PHOTO_GAP = 30;
const PLUME_OFFSET = 22;
/** The width of the tower's bottom row ÷ the width of its arch. */
const TOWER_WIDTH_RATIO = 0.84;

/** Returns the arch that holds the tower: beside the photo, or centered when there is none. */
function getArchRect(layout: ResolvedLayout): Rect {
  if (layout.photoSlot) {
    const photoRect = layout.photoSlot.rect;
    const x = photoRect.x + photoRect.width + ARCH_TO_PHOTO_GAP;
    const width = layout.width - photoRect.x - x;
    const height = Math.min(1.3 * width, photoRect.height);
    return { x, y: photoRect.y + photoRect.height - height, width, height };
  }
  const height = getTextEdges(layout).top - ARCH_TO_TEXT_GAP - ARCH_TOP;
  const width = 1.02 * height;
  return { x: (layout.width - width) / 2, y: ARCH_TOP, width, height };
}

export function DecoToastBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { width, height, photoSlot } = layout;
  const borderRect = insetRect({ x: 0, y: 0, width, height }, BORDER_INSET);
  const innerRect = insetRect(borderRect, STEPPED_BORDER_WIDTH);
  const left = innerRect.x;
  const right = left + innerRect.width;
  const bottom = height - BORDER_INSET;
  const archRect = getArchRect(layout);
  const base = { x: archRect.x + archRect.width / 2, y: archRect.y + archRect.height };
  const rowCount = photoSlot ? 2 : 3;
  const towerScale = (TOWER_WIDTH_RATIO * archRect.width) / (rowCount * COUPE_SIZE.width);
  const plumeScale = Math.min(
    (archRect.x - left - PLUME_OFFSET) / PLUME_SIZE.width,
    (0.8 * archRect.height) / PLUME_SIZE.height
  );
  return (
    <>
      <PatternedShape pathData={buildSteppedRectPath(innerRect)} fill={colors.background}>
        <DecoSunburst center={{ x: width / 2, y: base.y }} colors={colors} />
        {!photoSlot && (
          <>
            <DecoPlume
              placement={{
                x: archRect.x - PLUME_OFFSET,
                y: base.y,
                scale: plumeScale,
                isMirrored: true
              }}
              colors={colors}
            />
            <DecoPlume
              placement={{ x: width - archRect.x + PLUME_OFFSET, y: base.y, scale: plumeScale }}
              colors={colors}
            />
          </>
        )}
        <Path d={buildRectPath({ x: 0, y: base.y, width, height })} fill={colors.background} />
      </PatternedShape>
      <DecoArch rect={archRect} colors={colors}>
        <ChampagneTower
          placement={{ x: base.x, y: base.y - 2, scale: towerScale }}
          rowCount={rowCount}
          colors={colors}
        />
      </DecoArch>
      {photoSlot && <DecoArch rect={photoSlot.rect} colors={colors} />}
      <Path
        d={`M${left} ${base.y - 2}H${right}v7H${left}Zm0 ${LEDGE_HEIGHT}H${right}v2.5H${left}Z`}
        fill={colors.amber.base}
      />
      <SteppedBorder rect={borderRect} colors={colors} />
      <DecoFans
        placements={[-70, 70].map((offset) => ({ x: width / 2 + offset, y: bottom, scale: 0.38 }))}
        bladeCount={10}
        ramp={createLightRamp(colors.amber)}
        colors={colors}
      />
      <DecoFans
        placements={[{ x: width / 2, y: bottom, scale: 0.52 }]}
        bladeCount={10}
        ramp={colors.petal}
        colors={colors}
      />
    </>
  );
}
