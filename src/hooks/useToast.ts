import { useCallback, useEffect, useState } from "react";

import { STORAGE_ERROR_MESSAGE } from "../data/userMessages";
import type { ToastMessage } from "../types/controls";

export type ToastController = {
  message: ToastMessage | null;
  showMessage: (message: ToastMessage) => void;
  showStorageError: () => void;
  dismissMessage: () => void;
};

const TOAST_DURATION_MS = 6000;

/** Holds the toast of one screen. Pass the result to that screen's `Screen`. */
export function useToast(): ToastController {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  const showStorageError = useCallback(() => setMessage({ text: STORAGE_ERROR_MESSAGE }), []);
  return {
    message,
    showMessage: setMessage,
    showStorageError,
    dismissMessage: () => setMessage(null)
  };
}
