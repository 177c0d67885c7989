import type { Point, Rect } from "../../../types/geometry";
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
const REFERENCE_HEIGHT = 540;
const TEXT_CLEARANCE = 12;
const TEAPOT_HEIGHT = 404;
const SPOUT_OFFSET = { x: 298, y: -300 };
const CUP_STACK_HEIGHT = 286;
const MAX_STEAM_SCALE = 0.8;
/** The steam ends below the roses in the top-right corner. */
const STEAM_TOP = 372;

function fitSteam(source: Point): Placement {
  return { ...source, scale: Math.min((source.y - STEAM_TOP) / STEAM_HEIGHT, MAX_STEAM_SCALE) };
}

/** The teapot and the cups stand on either side of the photo, and the spout steams. */
function positionAroundPhoto({ x, y, height }: Rect): TeaSetLayout {
  const scale = Math.min(height / 580, 0.7);
  const baseY = y + height + 70;
  const spoutX = 930;
  return {
    tableBackEdgeY: baseY - 76,
    teapot: { x: spoutX - SPOUT_OFFSET.x * scale, y: baseY, scale },
    cups: { x: x - 6, y: baseY, scale: 0.76 * scale },
    macarons: { x: 926, y: baseY - 10, scale },
    steam: {
      ...fitSteam({ x: spoutX, y: baseY + SPOUT_OFFSET.y * scale }),
      rotation: -4,
      isMirrored: true
    }
  };
}

/** The teapot and the cups stand side by side, and the top cup steams. */
function positionUnderText(textBottom: number, cardHeight: number): TeaSetLayout {
  const scale = Math.min((cardHeight - textBottom) / REFERENCE_HEIGHT, 1);
  const baseY = textBottom + TEXT_CLEARANCE + TEAPOT_HEIGHT * scale;
  const steamY = baseY - CUP_STACK_HEIGHT * scale;
  return {
    tableBackEdgeY: baseY - 58,
    teapot: { x: 336, y: baseY, scale },
    cups: { x: 812, y: baseY - 6, scale: 0.94 * scale },
    macarons: { x: 600, y: baseY + 4, scale: 0.8 * scale },
    steam: fitSteam({ x: 822, y: steamY })
  };
}

export function getTeaSetLayout(layout: ResolvedLayout): TeaSetLayout {
  return layout.photoSlot
    ? positionAroundPhoto(layout.photoSlot.rect)
    : positionUnderText(getTextEdges(layout).bottom, layout.height);
}
