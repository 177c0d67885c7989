import type { Rect } from "../../../types/geometry";
import type { ResolvedLayout } from "../../../types/scene";
import { STEAM_HEIGHT } from "../../motifs/table/Steam";
import { getTextEdges } from "../../paths/layoutBounds";
import type { Placement } from "../../paths/placement";

type TeaSetLayout = {
  tableBackEdgeY: number;
  teapot: Placement;
  cups: Placement;
  macarons: Placement;
  steam: Placement;
};

/** The height under the text at which the tea set is largest. */
const REFERENCE_HEIGHT = 520;
const TEAPOT_HEIGHT = 404;
const SPOUT_OFFSET = { x: 298, y: -300 };
const CUP_STACK_HEIGHT = 286;
const STEAM_TOP_MARGIN = 80;

/** The teapot and the cups stand on either side of the photo, and the spout steams. */
function positionAroundPhoto({ x, y, height }: Rect): TeaSetLayout {
  const scale = Math.min(height / 580, 0.7);
  const baseY = y + height + 70;
  const spoutX = 930;
  return {
    tableBackEdgeY: baseY - 76,
    teapot: { x: spoutX - SPOUT_OFFSET.x * scale, y: baseY, scale },
    cups: { x: x - 6, y: baseY, scale: 0.76 * scale },
    macarons: { x: 926, y: baseY + 4, scale },
    steam: {
      x: spoutX,
      y: baseY + SPOUT_OFFSET.y * scale,
      scale: 1.3 * scale,
      rotation: -5,
      isMirrored: true
    }
  };
}

/** The teapot and the cups stand side by side, and the top cup steams. */
function positionUnderText(textBottom: number, cardHeight: number): TeaSetLayout {
  const scale = Math.min((cardHeight - textBottom) / REFERENCE_HEIGHT, 1);
  const baseY = textBottom + TEAPOT_HEIGHT * scale;
  const steamY = baseY - CUP_STACK_HEIGHT * scale;
  return {
    tableBackEdgeY: baseY - 58,
    teapot: { x: 336, y: baseY, scale },
    cups: { x: 812, y: baseY - 6, scale: 0.94 * scale },
    macarons: { x: 600, y: baseY + 26, scale: 0.8 * scale },
    steam: { x: 838, y: steamY, scale: Math.min((steamY - STEAM_TOP_MARGIN) / STEAM_HEIGHT, 1) }
  };
}

export function getTeaSetLayout(layout: ResolvedLayout): TeaSetLayout {
  return layout.photoSlot
    ? positionAroundPhoto(layout.photoSlot.rect)
    : positionUnderText(getTextEdges(layout).bottom, layout.height);
}
