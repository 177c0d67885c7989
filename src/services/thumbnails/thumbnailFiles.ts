import { APP_VERSION } from "../../data/appVersion";
import { designs } from "../../data/designs";
import type { Adapters } from "../../types/adapters";
import type { Card } from "../../types/card";
import type { Design } from "../../types/catalog";
import type { CaptureImage } from "../../types/export";
import type { FilePath } from "../../types/files";
import type { DeviceLocale, Scene } from "../../types/scene";
import { createCard } from "../cards/createCard";
import type { CardRepository, CardVersion } from "../database/cardRepository";
import { discardFilesExcept } from "../files/discardPaths";
import { getTemporaryPath, THUMBNAIL_DIRECTORY } from "../files/storagePaths";
import { getPixelSize } from "../layout/cardDimensions";

const THUMBNAIL_WIDTH_PX = 600;

/** The name holds everything that a thumbnail depends on, so a cached file is never stale. */
export function getThumbnailPath({ id, updatedAt }: CardVersion, locale: DeviceLocale): FilePath {
  const keyParts = [
    id,
    Date.parse(updatedAt),
    locale.languageTag,
    locale.uses24HourClock,
    APP_VERSION
  ];
  return `${THUMBNAIL_DIRECTORY}/${keyParts.join("_")}.jpg`;
}

/** Returns the unsaved card that represents `design` in the Design picker. */
export function createDesignPreviewCard(design: Design, locale: DeviceLocale): Card {
  return createCard(design, { id: `design-${design.id}`, now: new Date(0), locale });
}

export async function captureThumbnail(
  scene: Scene,
  path: FilePath,
  captureImage: CaptureImage,
  { fileStore, createId }: Adapters
): Promise<void> {
  // Only a verified file is moved into the cache.
  const outputPath = getTemporaryPath(`${createId()}.jpg`);
  await captureImage(
    { kind: "scene", scene },
    { pixelSize: getPixelSize(scene, THUMBNAIL_WIDTH_PX), format: "jpeg", outputPath }
  );
  await fileStore.moveFile(outputPath, path);
}

export async function discardStaleThumbnails(
  repository: CardRepository,
  { fileStore, getDeviceLocale }: Adapters
): Promise<void> {
  const locale = getDeviceLocale();
  const previewCards = designs.map((design) => createDesignPreviewCard(design, locale));
  const versions = [...previewCards, ...(await repository.listCardVersions())];
  await discardFilesExcept(
    fileStore,
    THUMBNAIL_DIRECTORY,
    versions.map((version) => getThumbnailPath(version, locale))
  );
}
