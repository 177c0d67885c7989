import { importPhoto, type ImportContext } from "./importPhoto";
import type { CardRepository } from "../database/cardRepository";
import { setPhoto } from "../editor/setPhoto";

/**
 * Android may destroy the app's activity while the photo picker is open. Adds the photo that was
 * chosen then to its card, and resolves to that card's id, or to `null` if nothing was pending.
 */
export async function recoverPendingPhoto(
  repository: CardRepository,
  context: ImportContext
): Promise<string | null> {
  const { photoPicker, settingsStore } = context.adapters;
  const pickedPhoto = await photoPicker.getPendingPhoto();
  const cardId = pickedPhoto && (await settingsStore.getItem("photoPickerCardId"));
  if (pickedPhoto === null || cardId === null) {
    return null;
  }
  const photo = await importPhoto(pickedPhoto, context);
  const { card } = await repository.getCard(cardId);
  await repository.saveCards(
    [{ ...setPhoto(card, photo.id), updatedAt: context.now.toISOString() }],
    [photo]
  );
  return cardId;
}
