import { useFocusEffect } from "@react-navigation/native";
import pLimit from "p-limit";
import { useCallback, useState } from "react";

import { useAdapters } from "./useAdapters";
import { useCaptureImage } from "./useCaptureImage";
import { useDeviceLocale } from "./useDeviceLocale";
import { buildCardScene } from "../services/layout/buildCardScene";
import { captureThumbnail, getThumbnailPath } from "../services/thumbnails/thumbnailFiles";
import type { CardWithPhoto } from "../types/card";
import type { Scene } from "../types/scene";

/** `liveScene` is set when no cached file was found; `uri` once a cached file exists. */
type Thumbnail = { uri?: string; liveScene?: Scene };

// Thumbnails enter the capture queue one at a time, so an export waits for at most one of them.
const enqueueThumbnail = pLimit(1);

/** Finds or captures the card's thumbnail. Nothing is captured while the screen is covered. */
export function useThumbnail({ card, photo }: CardWithPhoto): Thumbnail {
  const adapters = useAdapters();
  const captureImage = useCaptureImage();
  const locale = useDeviceLocale();
  const [thumbnail, setThumbnail] = useState<Thumbnail>({});

  useFocusEffect(
    useCallback(() => {
      const { fileStore } = adapters;
      const path = getThumbnailPath(card, locale);
      let isActive = true;

      async function loadThumbnail(): Promise<void> {
        if (await fileStore.getFileSize(path)) {
          setThumbnail((current) => ({ ...current, uri: fileStore.getUri(path) }));
          return;
        }
        const liveScene = buildCardScene({ card, photo }, locale);
        setThumbnail({ liveScene });
        await enqueueThumbnail(async () => {
          if (!isActive) {
            return;
          }
          // An earlier task in the queue may have captured the same card.
          if (!(await fileStore.getFileSize(path))) {
            await captureThumbnail(liveScene, path, captureImage, adapters);
          }
          setThumbnail({ liveScene, uri: fileStore.getUri(path) });
        });
      }

      // The live canvas shows the same card, so a failed capture needs no message.
      loadThumbnail().catch(() => undefined);
      return () => {
        isActive = false;
      };
    }, [adapters, captureImage, card, photo, locale])
  );

  return thumbnail;
}
