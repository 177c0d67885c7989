import { range } from "es-toolkit/math";

import { getPageSize, POINTS_PER_MILLIMETER, rotateSize } from "./pageSize";
import { PRINT_LAYOUTS } from "../../data/printLayouts";
import type { PrintOptions } from "../../types/export";
import type { Rect, Size } from "../../types/geometry";
import type { PrintArea, PrintMark, PrintPage } from "../../types/print";
import {
  createCenteredRect,
  fitRect,
  fitSize,
  getRectCenter,
  insetRect,
  scaleSize
} from "../geometry/rects";

type PageGeometry = Size & { areas: PrintArea[]; marks: PrintMark[] };

type Grid = {
  columnCount: number;
  rowCount: number;
  rotation: 0 | 90;
  scale: number;
  cellSize: Size;
};

/** Home printers cannot print this close to an edge. */
const PRINTER_MARGIN = 6.35 * POINTS_PER_MILLIMETER;
const MARK_LENGTH = 9;
const MARK_GAP = 1.5;

function createMark(startX: number, startY: number, endX: number, endY: number): PrintMark {
  return { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
}

/** Returns the factor, at most 1, that makes `content` fit in `container`. */
function getReduction(content: Size, container: Size): number {
  return Math.min(1, fitSize(content, container).width / content.width);
}

/** Returns the arrangement with the largest cards, upright unless rotating them helps. */
function chooseGrid(cardSize: Size, cardCount: number, printableArea: Rect): Grid {
  const columnCounts = range(1, cardCount + 1).filter((count) => cardCount % count === 0);
  const grids = ([0, 90] as const).flatMap((rotation) =>
    columnCounts.map((columnCount): Grid => {
      const rowCount = cardCount / columnCount;
      const cell = rotateSize(cardSize, rotation);
      const fullSize = { width: cell.width * columnCount, height: cell.height * rowCount };
      // Cards that have to shrink anyway also leave room for full-length cut marks.
      const scale =
        getReduction(fullSize, printableArea) === 1
          ? 1
          : getReduction(fullSize, insetRect(printableArea, MARK_LENGTH));
      return { columnCount, rowCount, rotation, scale, cellSize: scaleSize(cell, scale) };
    })
  );
  return grids.reduce((bestGrid, grid) => (grid.scale > bestGrid.scale ? grid : bestGrid));
}

/** Adjacent cards share an edge, so one cut separates them. */
function buildGridGeometry(cardSize: Size, page: Rect, cardCount: number): PageGeometry {
  const { columnCount, rowCount, rotation, cellSize } = chooseGrid(
    cardSize,
    cardCount,
    insetRect(page, PRINTER_MARGIN)
  );
  const block = createCenteredRect(getRectCenter(page), {
    width: cellSize.width * columnCount,
    height: cellSize.height * rowCount
  });
  const columnEdges = range(columnCount + 1).map((index) => block.x + index * cellSize.width);
  const rowEdges = range(rowCount + 1).map((index) => block.y + index * cellSize.height);

  const outerX = Math.max(PRINTER_MARGIN, block.x - MARK_LENGTH);
  const outerY = Math.max(PRINTER_MARGIN, block.y - MARK_LENGTH);
  const innerX = block.x - MARK_GAP;
  const innerY = block.y - MARK_GAP;
  return {
    ...page,
    areas: rowEdges
      .slice(0, -1)
      .flatMap((y) =>
        columnEdges.slice(0, -1).map((x) => ({ rect: { x, y, ...cellSize }, rotation }))
      ),
    marks: [
      ...columnEdges.map((x) => createMark(x, outerY, x, innerY)),
      ...columnEdges.map((x) => createMark(x, page.height - innerY, x, page.height - outerY)),
      ...rowEdges.map((y) => createMark(outerX, y, innerX, y)),
      ...rowEdges.map((y) => createMark(page.width - innerX, y, page.width - outerX, y))
    ]
  };
}

/** A quarter fold has no marks, because they would show on the finished card. */
function buildFoldedGeometry(cardSize: Size, page: Rect): PageGeometry {
  const panelSize = scaleSize(page, 0.5);
  const frontPanel = insetRect({ ...getRectCenter(page), ...panelSize }, PRINTER_MARGIN);
  const insidePanel = insetRect({ x: 0, y: 0, ...panelSize }, PRINTER_MARGIN);
  return {
    ...page,
    areas: [
      {
        rect: fitRect(cardSize, frontPanel),
        rotation: 0
      },
      {
        rect: fitRect(page, insidePanel),
        rotation: 180
      }
    ],
    marks: []
  };
}

function buildGeometry({ layoutKey, sizeKey, paperKey }: PrintOptions): PageGeometry {
  const cardSize = getPageSize(sizeKey);
  if (layoutKey === "cardOnly") {
    return { ...cardSize, areas: [{ rect: { x: 0, y: 0, ...cardSize }, rotation: 0 }], marks: [] };
  }
  const page = { x: 0, y: 0, ...getPageSize(paperKey) };
  return layoutKey === "folded"
    ? buildFoldedGeometry(cardSize, page)
    : buildGridGeometry(cardSize, page, PRINT_LAYOUTS[layoutKey].cardsPerSheet);
}

/**
 * Computes the page for both the on-screen sheet and the PDF. `contents` fill the areas in reading
 * order; a folded card takes its front, then its inside. Areas without content stay empty.
 */
export function buildPrintPage<Content>(
  options: PrintOptions,
  contents: readonly Content[]
): PrintPage<Content> {
  const { width, height, areas, marks } = buildGeometry(options);
  const placements = areas.flatMap((area, index) => {
    const content = contents[index];
    return content === undefined ? [] : [{ ...area, content }];
  });
  return { width, height, placements, marks };
}
