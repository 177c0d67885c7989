import { useAdapters } from "./useAdapters";
import { useExclusiveTask } from "./useExclusiveTask";
import { useRepository } from "./useRepository";
import type { ToastController } from "./useToast";
import { duplicateCard } from "../services/cards/copyCard";
import { createCard } from "../services/cards/createCard";
import { emptyTrash } from "../services/library/cleanUpLibrary";
import { formatCount } from "../services/text/phrases";
import type { Card } from "../types/card";
import type { Template } from "../types/catalog";

export type CardActions = {
  createCard: (template: Template, onCreated: (cardId: string) => void) => void;
  duplicateCard: (card: Card) => void;
  /** Rejects on failure, so that the caller can keep the typed title. */
  renameCard: (card: Card, title: string) => Promise<void>;
  trashCards: (cardIds: string[]) => void;
  restoreCard: (card: Card) => void;
  emptyTrash: (onSettled: () => void) => void;
  isBusy: boolean;
};

/** The library's write operations, which report outcomes and failures through `toast`. */
export function useCardActions(toast: ToastController): CardActions {
  const adapters = useAdapters();
  const repository = useRepository();
  const { runTask, isRunning } = useExclusiveTask(toast.showStorageError);

  return {
    createCard: (template, onCreated) =>
      runTask(async () => {
        const card = createCard(template, {
          id: adapters.createId(),
          now: new Date(),
          locale: adapters.getDeviceLocale()
        });
        await repository.saveCards([card]);
        onCreated(card.id);
      }),

    duplicateCard: (card) =>
      runTask(async () => {
        await repository.saveCards([duplicateCard(card, adapters.createId, new Date())]);
        toast.showMessage({ text: "The copy is at the top of your cards" });
      }),

    renameCard: (card, title) =>
      repository.saveCards([{ ...card, title, updatedAt: new Date().toISOString() }]),

    trashCards: (cardIds) =>
      runTask(async () => {
        await repository.trashCards(cardIds, new Date());
        toast.showMessage({
          text: `${formatCount(cardIds.length, "card")} moved to Trash`,
          action: { label: "Undo", onPress: () => runTask(() => repository.restoreCards(cardIds)) }
        });
      }),

    restoreCard: (card) =>
      runTask(async () => {
        await repository.restoreCards([card.id]);
        toast.showMessage({ text: `“${card.title}” is back in your cards` });
      }),

    emptyTrash: (onSettled) => runTask(() => emptyTrash(repository, adapters).finally(onSettled)),

    isBusy: isRunning
  };
}
