import { getContentRect } from "./getContentRect";
import { PRINT_MARK_COLOR } from "../../data/printLayouts";
import type { Size } from "../../types/geometry";
import type { PrintMark, PrintPage, PrintPlacement } from "../../types/print";

// A CSS pixel is 0.8 pt on iOS and 0.75 pt on Android, so every length is a percentage of the page.
// Any overflow would add a second page.
const STYLE_SHEET = `
  @page { margin: 0 }
  html, body { margin: 0; height: 100%; overflow: hidden }
  body { position: relative }
  img, svg { position: absolute }
  svg { left: 0; top: 0; width: 100%; height: 100% }`;

export function buildMarksPath(marks: readonly PrintMark[]): string {
  return marks.map(({ start, end }) => `M${start.x} ${start.y}L${end.x} ${end.y}`).join("");
}

function formatPercentage(length: number, pageLength: number): string {
  return `${((100 * length) / pageLength).toFixed(4)}%`;
}

function buildImageElement(placement: PrintPlacement<string>, page: Size): string {
  const rect = getContentRect(placement);
  const declarations = [
    `left: ${formatPercentage(rect.x, page.width)}`,
    `top: ${formatPercentage(rect.y, page.height)}`,
    `width: ${formatPercentage(rect.width, page.width)}`,
    `height: ${formatPercentage(rect.height, page.height)}`,
    `transform: rotate(${placement.rotation}deg)`
  ];
  return `<img style="${declarations.join("; ")}" src="${placement.content}">`;
}

/** The content of each placement is a data URI. The document contains no text from the user. */
export function buildPrintHtml(page: PrintPage<string>): string {
  const images = page.placements.map((placement) => buildImageElement(placement, page)).join("");
  const marks = `<svg viewBox="0 0 ${page.width} ${page.height}" preserveAspectRatio="none">
    <path d="${buildMarksPath(page.marks)}" stroke="${PRINT_MARK_COLOR}" stroke-width="0.5"/></svg>`;
  return `<!DOCTYPE html><html><head><style>${STYLE_SHEET}</style></head><body>${images}${marks}</body></html>`;
}
