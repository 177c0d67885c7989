import type { PhotoAsset } from "../../types/card";
import type { FilePath } from "../../types/files";

export const PHOTO_DIRECTORY = "documents/photos";
export const THUMBNAIL_DIRECTORY = "cache/thumbnails";
/** Holds exports, backups and intermediate files. It is emptied at each launch. */
export const TEMPORARY_DIRECTORY = "cache/temporary";

export function getTemporaryPath(name: string): FilePath {
  return `${TEMPORARY_DIRECTORY}/${name}`;
}

export function getPhotoPath({ localPath }: PhotoAsset): FilePath {
  return `documents/${localPath}`;
}

/** Returns the last segment of a slash-separated path. */
export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}
