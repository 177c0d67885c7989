import { useCallback } from "react";

import { useAdapters } from "./useAdapters";
import { useAsyncValue } from "./useAsyncValue";
import { getPhotoPath } from "../services/files/storagePaths";
import type { PhotoAsset } from "../types/card";

export function useIsPhotoMissing(photo: PhotoAsset | null): boolean {
  const { fileStore } = useAdapters();
  const query = useAsyncValue(
    useCallback(
      async () => photo !== null && !(await fileStore.getFileSize(getPhotoPath(photo))),
      [fileStore, photo]
    )
  );
  return query.status === "ready" && query.value;
}
