import { useEffect, useEffectEvent } from "react";

import { useAdapters } from "./useAdapters";
import { useCaptureImage } from "./useCaptureImage";
import { useRepository } from "./useRepository";
import type { ToastController } from "./useToast";
import { describeImportError } from "../services/photos/importPhoto";
import { recoverPendingPhoto } from "../services/photos/recoverPendingPhoto";

/** On mount, finishes a photo selection that Android interrupted, then calls `onRecovered`. */
export function usePendingPhoto(
  toast: ToastController,
  onRecovered: (cardId: string) => void
): void {
  const adapters = useAdapters();
  const repository = useRepository();
  const captureImage = useCaptureImage();

  const recoverPhoto = useEffectEvent(() => {
    recoverPendingPhoto(repository, { adapters, captureImage, now: new Date() }).then(
      (cardId) => cardId !== null && onRecovered(cardId),
      (error: unknown) => toast.showMessage({ text: describeImportError(error) })
    );
  });
  useEffect(() => {
    recoverPhoto();
  }, []);
}
