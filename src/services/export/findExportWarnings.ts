import { uniq } from "es-toolkit/array";

import { findCoveringStickers } from "./findCoveringStickers";
import { buildExportPage, buildRecipientScenes, type ExportRequest } from "./planExport";
import { FIELD_LABELS, TEXT_CUT_OFF_MESSAGE } from "../../data/userMessages";
import type { PrintPlacement } from "../../types/print";
import type { Scene } from "../../types/scene";
import { buildCardScene } from "../layout/buildCardScene";
import { getCutOffFields } from "../layout/getCutOffFields";
import { getImageRect } from "../layout/photoCrop";
import { getContentRect } from "../print/getContentRect";
import { POINTS_PER_INCH } from "../print/pageSize";
import { listRecipients } from "../recipients/recipientList";
import { formatNameList } from "../text/phrases";

export type ExportWarning = { title: string; detail: string };

type RecipientScenes = { recipient: string; scenes: Scene[] };

const MIN_PHOTO_DPI = 150;

/** Names the affected people, unless everyone is affected. */
function describeScope(affectedCards: RecipientScenes[], cards: RecipientScenes[]): string {
  const names = affectedCards.map(({ recipient }) => `“${recipient}”`);
  return affectedCards.length < cards.length ? ` for ${formatNameList(names)}` : "";
}

function findCutOffWarning(
  cards: RecipientScenes[],
  { options }: ExportRequest
): ExportWarning | null {
  const cutOffCards = cards.filter(({ scenes }) => scenes.flatMap(getCutOffFields).length > 0);
  if (cutOffCards.length === 0) {
    return null;
  }
  const fields = uniq(cutOffCards.flatMap(({ scenes }) => scenes.flatMap(getCutOffFields)));
  const subject = formatNameList(fields.map((field) => FIELD_LABELS[field]));
  const verb = fields.length === 1 ? "doesn’t" : "don’t";
  const hasTallerSize = options.sizeKey !== "a4" && options.sizeKey !== "a5";
  const advice = hasTallerSize ? "Use fewer words or a taller size." : "Use fewer words.";
  return {
    title: TEXT_CUT_OFF_MESSAGE,
    detail: `${subject} ${verb} fit${describeScope(cutOffCards, cards)}. ${advice}`
  };
}

/** Text moves with the name, size and layout. An overlap that the Editor shows is intended. */
function findCoveredTextWarning(
  cards: RecipientScenes[],
  request: ExportRequest
): ExportWarning | null {
  const intendedStickers = findCoveringStickers(buildCardScene(request, request.locale));
  const coveredCards = cards.filter(({ scenes }) =>
    scenes.flatMap(findCoveringStickers).some((placement) => !intendedStickers.includes(placement))
  );
  return coveredCards.length > 0
    ? {
        title: "A sticker covers some text",
        detail: `The words sit differently${describeScope(coveredCards, cards) || " in this size or layout"}. Go back to move it.`
      }
    : null;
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
    findCutOffWarning(cards, request),
    findCoveredTextWarning(cards, request),
    findMarginWarning(cards),
    findResolutionWarning(request)
  ].filter((warning) => warning !== null);
}
