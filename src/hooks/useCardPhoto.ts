import { useState } from "react";

import { useAdapters } from "./useAdapters";
import { useCaptureImage } from "./useCaptureImage";
import type { CardEditor } from "./useEditSession";
import { useExclusiveTask } from "./useExclusiveTask";
import { useRepository } from "./useRepository";
import type { ToastController } from "./useToast";
import { setPhoto } from "../services/editor/setPhoto";
import { describeImportError, importPhoto } from "../services/photos/importPhoto";
import type { PhotoAsset } from "../types/card";

export type CardPhoto = {
  photo: PhotoAsset | null;
  isImporting: boolean;
  pickPhoto: () => void;
  removePhoto: () => void;
};

export function useCardPhoto(
  editor: CardEditor,
  storedPhoto: PhotoAsset | null,
  toast: ToastController
): CardPhoto {
  const adapters = useAdapters();
  const repository = useRepository();
  const captureImage = useCaptureImage();
  // Undo can bring back any photo of this session.
  const [sessionPhotos, setSessionPhotos] = useState(storedPhoto ? [storedPhoto] : []);
  const { runTask, isRunning } = useExclusiveTask((error) =>
    toast.showMessage({ text: describeImportError(error) })
  );

  async function pickPhoto(): Promise<void> {
    // recoverPendingPhoto needs both if Android destroys the activity behind the picker.
    await editor.flushAutosave();
    await adapters.settingsStore.setItem("photoPickerCardId", editor.card.id);

    const pickedPhoto = await adapters.photoPicker.pickPhoto();
    if (pickedPhoto === null) {
      return;
    }
    const photo = await importPhoto(pickedPhoto, { adapters, captureImage, now: new Date() });
    await repository.saveCards([], [photo]);
    setSessionPhotos((photos) => [...photos, photo]);
    editor.applyEdit((card) => setPhoto(card, photo.id));
  }

  return {
    photo: sessionPhotos.find(({ id }) => id === editor.card.photoId) ?? null,
    isImporting: isRunning,
    pickPhoto: () => runTask(pickPhoto),
    removePhoto: () => editor.applyEdit((card) => setPhoto(card, null))
  };
}
