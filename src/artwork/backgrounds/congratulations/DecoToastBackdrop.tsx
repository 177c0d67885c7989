import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { insetRect } from "../../../services/geometry/rects";
import type { BackdropProps } from "../../../types/artwork";
import type { Rect } from "../../../types/geometry";
import type { ResolvedLayout } from "../../../types/scene";
import { DecoArch } from "../../motifs/ornaments/DecoArch";
import { DecoFans } from "../../motifs/ornaments/DecoFans";
import { DecoSunburst } from "../../motifs/ornaments/DecoSunburst";
import {
  buildSteppedRectPath,
  STEPPED_BORDER_WIDTH,
  SteppedBorder
} from "../../motifs/ornaments/SteppedBorder";
import { ClinkingCoupes } from "../../motifs/table/ClinkingCoupes";
import { getTextEdges } from "../../paths/layoutBounds";

const BORDER_INSET = 24;
const LEDGE_HEIGHT = 15;
const ARCH_TOP = 100;
const ARCH_TO_TEXT_GAP = 30;
const ARCH_TO_PHOTO_GAP = 30;
/** The width of an arch that holds the coupes at scale 1. */
const COUPES_ARCH_WIDTH = 505;

/** Returns the arch that holds the coupes: beside the photo, or centered when there is none. */
function getArchRect(layout: ResolvedLayout): Rect {
  if (layout.photoSlot) {
    const photoRect = layout.photoSlot.rect;
    const x = photoRect.x + photoRect.width + ARCH_TO_PHOTO_GAP;
    const width = layout.width - photoRect.x - x;
    const height = 1.1 * width;
    return { x, y: photoRect.y + photoRect.height - height, width, height };
  }
  const height = getTextEdges(layout).top - ARCH_TO_TEXT_GAP - ARCH_TOP;
  const width = 1.03 * height;
  return { x: (layout.width - width) / 2, y: ARCH_TOP, width, height };
}

export function DecoToastBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { width, height } = layout;
  const borderRect = insetRect({ x: 0, y: 0, width, height }, BORDER_INSET);
  const innerRect = insetRect(borderRect, STEPPED_BORDER_WIDTH);
  const left = innerRect.x;
  const right = left + innerRect.width;
  const bottom = height - BORDER_INSET;
  const archRect = getArchRect(layout);
  const base = { x: archRect.x + archRect.width / 2, y: archRect.y + archRect.height };
  const scale = archRect.width / COUPES_ARCH_WIDTH;
  const panelRect = insetRect(
    {
      ...innerRect,
      y: base.y + LEDGE_HEIGHT,
      height: innerRect.y + innerRect.height - base.y - LEDGE_HEIGHT
    },
    14
  );
  const sideFanScale = Math.min((archRect.x - left - 36) / 100, 1.5);
  const sideFans = [
    { x: left, y: base.y, rotation: 45, scale: sideFanScale },
    { x: right, y: base.y, rotation: -45, scale: sideFanScale }
  ];
  return (
    <>
      <Path d={buildSteppedRectPath(panelRect)} fill={colors.backgroundTint} />
      <DecoSunburst
        center={{ x: width / 2, y: base.y }}
        clipPathData={buildSteppedRectPath(innerRect)}
        colors={colors}
      />
      <DecoArch rect={archRect} colors={colors} />
      {layout.photoSlot ? (
        <DecoArch rect={layout.photoSlot.rect} colors={colors} />
      ) : (
        <DecoFans placements={sideFans} bladeCount={5} ramp={colors.petal} colors={colors} />
      )}
      <DecoFans
        placements={[{ ...base, scale: 0.84 * scale }]}
        bladeCount={10}
        ramp={colors.petal}
        colors={colors}
      />
      <ClinkingCoupes placement={{ x: base.x, y: base.y - 18 * scale, scale }} colors={colors} />
      <Path
        d={`M${left} ${base.y - 2}H${right}v7H${left}Zm0 ${LEDGE_HEIGHT}H${right}v2.5H${left}Z`}
        fill={colors.gold.base}
      />
      <SteppedBorder rect={borderRect} colors={colors} />
      <DecoFans
        placements={[-82, 82].map((offset) => ({ x: width / 2 + offset, y: bottom, scale: 0.44 }))}
        bladeCount={10}
        ramp={colors.foliage}
        colors={colors}
      />
      <DecoFans
        placements={[{ x: width / 2, y: bottom, scale: 0.62 }]}
        bladeCount={10}
        ramp={colors.petal}
        colors={colors}
      />
    </>
  );
}
