import { uniq } from "es-toolkit/array";

import { buildExportPage, buildRecipientScenes, type ExportRequest } from "./planExport";
import { FIELD_LABELS, TEXT_CUT_OFF_MESSAGE } from "../../data/userMessages";
import type { PrintPlacement } from "../../types/print";
import type { Scene } from "../../types/scene";
import { getCutOffFields } from "../layout/getCutOffFields";
import { getImageRect } from "../layout/photoCrop";
import { getContentRect } from "../print/getContentRect";
import { POINTS_PER_INCH } from "../print/pageSize";
import { listRecipients } from "../recipients/recipientList";
import { formatNameList } from "../text/phrases";

export type ExportWarning = { title: string; detail: string };

type RecipientScenes = { recipient: string; scenes: Scene[] };

const MIN_PHOTO_DPI = 150;

function findCutOffWarning(cards: RecipientScenes[]): ExportWarning | null {
  const cutOffCards = cards.filter(({ scenes }) => scenes.flatMap(getCutOffFields).length > 0);
  if (cutOffCards.length === 0) {
    return null;
  }
  const fields = uniq(cutOffCards.flatMap(({ scenes }) => scenes.flatMap(getCutOffFields)));
  const subject = formatNameList(fields.map((field) => FIELD_LABELS[field]));
  const verb = fields.length === 1 ? "doesn’t" : "don’t";
  const scope =
    cutOffCards.length < cards.length
      ? ` for ${cutOffCards.map(({ recipient }) => `“${recipient}”`).join(", ")}`
      : "";
  return {
    title: TEXT_CUT_OFF_MESSAGE,
    detail: `${subject} ${verb} fit${scope}. Use fewer words or a taller size.`
  };
}

function findMarginWarning(cards: RecipientScenes[]): ExportWarning | null {
  const warning = cards
    .flatMap(({ scenes }) => scenes.flatMap((scene) => scene.warnings))
    .find(({ kind }) => kind !== "textCutOff");
  if (warning === undefined) {
    return null;
  }
  const subject = warning.kind === "stickerOutsideMargin" ? "A sticker" : "Some text";
  return { title: `${subject} is outside the safe margin`, detail: "A printer may trim it." };
}

function getPhotoDpi(placement: PrintPlacement<Scene>): number {
  const { photo, width: cardWidth } = placement.content;
  if (photo === null) {
    return Infinity;
  }
  const inchesPerCardUnit = getContentRect(placement).width / POINTS_PER_INCH / cardWidth;
  return (
    photo.asset.width /
    (getImageRect(photo.transform, photo.asset, photo.slot.rect).width * inchesPerCardUnit)
  );
}

function findResolutionWarning(request: ExportRequest): ExportWarning | null {
  const dpi = Math.min(
    ...buildExportPage(request, [request.card.recipient]).placements.map(getPhotoDpi)
  );
  return dpi < MIN_PHOTO_DPI
    ? {
        title: "The photo may look blurry in print",
        detail: `It would print at ${Math.floor(dpi)} dpi. Zoom out or use a larger photo.`
      }
    : null;
}

/** Checks every recipient's card in the chosen size and print layout. */
export function findExportWarnings(request: ExportRequest): ExportWarning[] {
  const cards = listRecipients(request.card).map((recipient) => ({
    recipient,
    scenes: buildRecipientScenes(request, recipient)
  }));
  return [
    findCutOffWarning(cards),
    findMarginWarning(cards),
    findResolutionWarning(request)
  ].filter((warning) => warning !== null);
}
