import type { ReactNode } from "react";
import { Image, type ImageProps } from "react-native";

import { getRectStyle } from "./getRectStyle";
import { getImageRect } from "../../services/layout/photoCrop";
import type { ScenePhoto } from "../../types/scene";

export type PhotoSource = Pick<ImageProps, "resizeMethod" | "onLoad" | "onError"> & { uri: string };

type PhotoImageProps = { photo: ScenePhoto; source: PhotoSource; unitSize: number };

export function PhotoImage({
  photo,
  source: { uri, ...imageProps },
  unitSize
}: PhotoImageProps): ReactNode {
  // iOS decodes an image at its layout size, so zoom is a size and not a transform.
  const imageRect = getImageRect(photo.transform, photo.asset, photo.slot.rect);
  return (
    <Image
      source={{ uri }}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      style={getRectStyle(imageRect, unitSize)}
      {...imageProps}
    />
  );
}
