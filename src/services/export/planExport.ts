import { chunk } from "es-toolkit/array";

import { PRINT_LAYOUTS } from "../../data/printLayouts";
import type { Card, CardWithPhoto } from "../../types/card";
import type { ExportOptions } from "../../types/export";
import type { PrintPage } from "../../types/print";
import type { DeviceLocale, Scene } from "../../types/scene";
import { createBaseName, createFileNameAllocator } from "../files/fileNames";
import { buildScene } from "../layout/buildScene";
import { buildPrintPage } from "../print/buildPrintPage";
import { buildInsideScene, removeInsideFields } from "../print/foldedCard";
import { listRecipients } from "../recipients/recipientList";
import { truncateText } from "../text/truncateText";

export type ExportRequest = CardWithPhoto & { options: ExportOptions; locale: DeviceLocale };

/** One file of an export. A sheet can hold the cards of several recipients. */
export type PlannedFile = { fileName: string; recipients: string[] };

/** Leaves room in a file name for the whole recipient. */
const MAX_TITLE_PREFIX_LENGTH = 34;

export function planExport(card: Card, { format, layoutKey }: ExportOptions): PlannedFile[] {
  const { cardsPerSheet } = PRINT_LAYOUTS[layoutKey];
  const recipientGroups = chunk(listRecipients(card), cardsPerSheet);
  const allocateFileName = createFileNameAllocator();

  return recipientGroups.map((recipients, index) => {
    const suffix = cardsPerSheet === 1 ? recipients.join() : `sheet ${index + 1}`;
    const name =
      recipientGroups.length === 1
        ? card.title
        : `${truncateText(card.title, MAX_TITLE_PREFIX_LENGTH)} - ${suffix}`;
    return { fileName: allocateFileName(`${createBaseName(name)}.${format}`), recipients };
  });
}

/** Returns the front of `recipient`'s card, followed by its inside if it has one. */
export function buildRecipientScenes(
  { card, photo, options, locale }: ExportRequest,
  recipient: string
): Scene[] {
  const addressedCard = { ...card, recipient };
  if (options.layoutKey !== "folded" || options.isInsideBlank) {
    return [buildScene(addressedCard, options.sizeKey, locale, photo)];
  }
  const front = buildScene(removeInsideFields(addressedCard), options.sizeKey, locale, photo);
  const inside = buildInsideScene(addressedCard, options.paperKey, locale);
  return inside ? [front, inside] : [front];
}

/** Returns the page of one planned file. A card with a single recipient fills the whole sheet. */
export function buildExportPage(
  request: ExportRequest,
  recipients: readonly string[]
): PrintPage<Scene> {
  const scenes = recipients.flatMap((recipient) => buildRecipientScenes(request, recipient));
  const copyCount =
    listRecipients(request.card).length === 1
      ? PRINT_LAYOUTS[request.options.layoutKey].cardsPerSheet
      : 1;
  return buildPrintPage(request.options, Array.from({ length: copyCount }, () => scenes).flat());
}
