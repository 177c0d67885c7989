import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";

import { FORMAT_VERSION, type BackupManifest } from "./backupFormat";
import {
  ALIGNMENTS,
  MAX_ADDITIONAL_RECIPIENT_COUNT,
  MAX_STICKER_COUNT,
  MAX_STICKER_SCALE,
  MAX_TEXT_LENGTHS,
  MIN_STICKER_SCALE,
  SPACINGS
} from "../../data/cardRules";
import { designs } from "../../data/designs";
import { frames } from "../../data/frames";
import { sizeKeys } from "../../data/outputSizes";
import { palettes } from "../../data/palettes";
import { stickers } from "../../data/stickers";
import { typeStyles } from "../../data/typeStyles";
import { removeBrokenCharacters } from "../text/removeBrokenCharacters";

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.maxLength(maxLength), v.transform(removeBrokenCharacters));
}

/** `entryLabel` is the user's word for an entry of `catalog`. */
function createCatalogIdSchema(
  catalog: readonly { id: string }[],
  entryLabel: string
): v.GenericSchema<string> {
  const ids = catalog.map((entry) => entry.id);
  return v.pipe(
    v.string(),
    v.values(ids, `It uses a ${entryLabel} that this version of Paperwren doesn’t have.`)
  );
}

const timestampSchema = v.pipe(
  v.string(),
  v.transform((text) => parseISO(text)),
  v.date(),
  v.transform((date) => date.toISOString())
);
const eventDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((text) => isValid(parseISO(text)))
);
const finiteNumberSchema = v.pipe(v.number(), v.finite());
const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

const placementSchema = v.object({
  id: v.string(),
  cardId: v.string(),
  stickerId: createCatalogIdSchema(stickers, "sticker"),
  x: fractionSchema,
  y: fractionSchema,
  scale: v.pipe(v.number(), v.minValue(MIN_STICKER_SCALE), v.maxValue(MAX_STICKER_SCALE)),
  rotation: finiteNumberSchema,
  z: v.pipe(v.number(), v.safeInteger())
});

const cardSchema = v.object({
  id: v.string(),
  title: v.pipe(createTextSchema(MAX_TEXT_LENGTHS.title), v.nonEmpty()),
  designId: v.nullish(createCatalogIdSchema(designs, "design"), null),
  heading: createTextSchema(MAX_TEXT_LENGTHS.heading),
  recipient: createTextSchema(MAX_TEXT_LENGTHS.recipient),
  additionalRecipients: v.optional(
    v.pipe(
      v.array(createTextSchema(MAX_TEXT_LENGTHS.recipient)),
      v.maxLength(MAX_ADDITIONAL_RECIPIENT_COUNT)
    )
  ),
  message: createTextSchema(MAX_TEXT_LENGTHS.message),
  sender: createTextSchema(MAX_TEXT_LENGTHS.sender),
  eventDate: v.nullish(eventDateSchema, null),
  eventTime: v.nullish(v.pipe(v.string(), v.isoTime()), null),
  eventLocation: v.nullish(createTextSchema(MAX_TEXT_LENGTHS.eventLocation), null),
  photoId: v.nullish(v.string(), null),
  photoTransform: v.object({
    x: finiteNumberSchema,
    y: finiteNumberSchema,
    scale: finiteNumberSchema
  }),
  paletteId: createCatalogIdSchema(palettes, "palette"),
  typeStyleId: createCatalogIdSchema(typeStyles, "type style"),
  alignment: v.picklist(ALIGNMENTS),
  spacing: v.picklist(SPACINGS),
  frameId: v.nullish(createCatalogIdSchema(frames, "frame"), null),
  sizeKey: v.picklist(sizeKeys),
  stickers: v.pipe(v.array(placementSchema), v.maxLength(MAX_STICKER_COUNT)),
  status: v.picklist(["active", "trashed"]),
  trashedAt: v.nullish(timestampSchema, null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema
});

export const manifestSchema: v.GenericSchema<unknown, BackupManifest> = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  appVersion: v.string(),
  cards: v.array(cardSchema),
  photos: v.array(v.object({ id: v.string(), fileName: v.optional(v.string()) }))
});
