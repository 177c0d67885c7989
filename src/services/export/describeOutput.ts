import { round } from "es-toolkit/math";

import { PRINT_DPI } from "./exportFiles";
import { getOutputSize } from "../../data/outputSizes";
import type { SizeKey } from "../../types/card";
import type { OutputSize } from "../../types/catalog";
import type { ExportOptions, PrintOptions } from "../../types/export";
import type { Size } from "../../types/geometry";
import { scaleSize } from "../geometry/rects";
import { buildPrintPage } from "../print/buildPrintPage";
import { getContentRect } from "../print/getContentRect";
import { getPageSize, POINTS_PER_INCH, POINTS_PER_MILLIMETER } from "../print/pageSize";

type OutputDescription = { dimensions: string; notes: string[] };

const PRINT_NOTE = "Print at Actual size / 100%";

function formatPointSize({ width, height }: Size, unit: OutputSize["displayUnit"]): string {
  const convertLength = (points: number): number =>
    unit === "in" ? round(points / POINTS_PER_INCH, 2) : round(points / POINTS_PER_MILLIMETER);
  return `${convertLength(width)} × ${convertLength(height)} ${unit}`;
}

/** Returns, for example, "210 × 297 mm". */
export function formatPageSize(sizeKey: SizeKey): string {
  return formatPointSize(getPageSize(sizeKey), getOutputSize(sizeKey).displayUnit);
}

/** Returns, for example, "2480 × 3508 px". */
export function formatPixelSize(sizeKey: SizeKey): string {
  const { width, height } = getOutputSize(sizeKey).pixels;
  return `${width} × ${height} px`;
}

/** Describes the size of one card after the sheet is cut or folded. */
export function describeFinishedSize(options: PrintOptions): string {
  if (options.layoutKey === "cardOnly") {
    return `The page is the card: ${formatPageSize(options.sizeKey)}`;
  }
  const unit = getOutputSize(options.paperKey).displayUnit;
  if (options.layoutKey === "folded") {
    return `Folds to ${formatPointSize(scaleSize(getPageSize(options.paperKey), 0.5), unit)}`;
  }
  const [cardSize] = buildPrintPage(options, ["card"]).placements.map((placement) =>
    formatPointSize(getContentRect(placement), unit)
  );
  return `Each card is ${cardSize}`;
}

export function describeOutput(options: ExportOptions): OutputDescription {
  const { format, sizeKey, layoutKey, paperKey } = options;
  if (format === "png") {
    const note = getOutputSize(sizeKey).isPaper
      ? `Full paper size at ${PRINT_DPI} dpi`
      : "Sized for messages and email";
    return { dimensions: formatPixelSize(sizeKey), notes: [note] };
  }
  return layoutKey === "cardOnly"
    ? { dimensions: formatPageSize(sizeKey), notes: [PRINT_NOTE] }
    : { dimensions: formatPageSize(paperKey), notes: [describeFinishedSize(options), PRINT_NOTE] };
}
