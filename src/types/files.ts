/**
 * A path in the app's private storage. The first segment selects the document or the cache
 * directory, so a stored path stays valid when the operating system moves the app's container.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

export type ImageFormat = "png" | "jpeg";

/** A finished file. The last segment of `path` is the name that the destination receives. */
export type OutputFile = {
  path: FilePath;
  mimeType: "image/png" | "application/pdf" | "application/zip";
};
