import { appendTitleSuffix } from "./appendTitleSuffix";
import { DEFAULT_PHOTO_TRANSFORM } from "../../data/cardRules";
import type { Card } from "../../types/card";
import type { Template } from "../../types/catalog";
import type { DeviceLocale } from "../../types/scene";
import { formatDate } from "../dates/formatDate";

type CreateCardOptions = { id: string; now: Date; locale: DeviceLocale };

export function createCard(template: Template, { id, now, locale }: CreateCardOptions): Card {
  const dateText = formatDate(now, locale, "monthAndDay");
  return {
    id,
    title: appendTitleSuffix(template.name, ` · ${dateText}`),
    designId: template.id,
    heading: template.defaultHeading,
    recipient: "",
    message: template.defaultMessage,
    sender: "",
    eventDate: null,
    eventTime: null,
    eventLocation: null,
    photoId: null,
    photoTransform: DEFAULT_PHOTO_TRANSFORM,
    paletteId: template.defaultPaletteId,
    typeStyleId: template.defaultTypeStyleId,
    alignment: template.defaultAlignment,
    spacing: "normal",
    frameId: template.defaultFrameId,
    sizeKey: template.defaultSizeKey,
    stickers: [],
    status: "active",
    trashedAt: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString()
  };
}
