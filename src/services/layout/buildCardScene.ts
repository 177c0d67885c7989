import { buildScene } from "./buildScene";
import type { CardWithPhoto } from "../../types/card";
import type { DeviceLocale, Scene } from "../../types/scene";
import { listRecipients } from "../recipients/recipientList";

/** Lays out the card as the Editor and thumbnails show it: addressed to its first recipient. */
export function buildCardScene(
  { card, photo }: CardWithPhoto,
  locale: DeviceLocale,
  sizeKey = card.sizeKey
): Scene {
  const [recipient = ""] = listRecipients(card);
  return buildScene({ ...card, recipient }, sizeKey, locale, photo);
}
