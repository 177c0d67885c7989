import { useAdapters } from "./useAdapters";
import type { PhotoSource } from "../components/canvas/PhotoImage";
import { getPhotoPath } from "../services/files/storagePaths";
import type { PhotoAsset } from "../types/card";

export function usePhotoSource(photo: PhotoAsset | null): PhotoSource | undefined {
  const { fileStore } = useAdapters();
  return photo ? { uri: fileStore.getUri(getPhotoPath(photo)) } : undefined;
}
