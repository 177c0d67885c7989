import { useEffect, useRef, useState, type ReactNode } from "react";
import { Image, PixelRatio, StyleSheet, View } from "react-native";

import { CardCanvas } from "./CardCanvas";
import { getPhotoPath } from "../../services/files/storagePaths";
import { scaleSize } from "../../services/geometry/rects";
import { colors } from "../../theme/theme";
import type { CaptureSubject } from "../../types/export";
import type { FilePath } from "../../types/files";
import type { Size } from "../../types/geometry";

export type CaptureStageProps = {
  subject: CaptureSubject;
  pixelSize: Size;
  getUri: (path: FilePath) => string;
  /** Called once the view is laid out and its image, if any, has loaded. */
  onReady: (view: View) => void;
  onImageError: () => void;
};

/** Android halves a photo until it fits 2048 px, unless `resizeMethod` is "none". */
const MIN_FULL_DECODE_WIDTH_PX = 1000;

/** Lays out `subject` at one device pixel per output pixel, so that no capture is enlarged. */
export function CaptureStage({
  subject,
  pixelSize,
  getUri,
  onReady,
  onImageError
}: CaptureStageProps): ReactNode {
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isImageReady, setIsImageReady] = useState(
    subject.kind === "scene" && subject.scene.photo === null
  );

  useEffect(() => {
    if (isLaidOut && isImageReady && viewRef.current) {
      onReady(viewRef.current);
    }
  }, [isLaidOut, isImageReady, onReady]);

  const layoutSize = scaleSize(pixelSize, 1 / PixelRatio.get());
  const backgroundColor =
    subject.kind === "scene" ? subject.scene.palette.background : colors.paper;
  const imageProps = {
    resizeMethod: pixelSize.width >= MIN_FULL_DECODE_WIDTH_PX ? "none" : "resize",
    onLoad: (): void => setIsImageReady(true),
    onError: onImageError
  } as const;

  return (
    <View aria-hidden style={styles.container}>
      <View
        ref={viewRef}
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={{ ...layoutSize, backgroundColor }}
      >
        {subject.kind === "image" ? (
          <Image
            source={{ uri: getUri(subject.path) }}
            fadeDuration={0}
            style={layoutSize}
            {...imageProps}
          />
        ) : (
          <CardCanvas
            scene={subject.scene}
            width={layoutSize.width}
            photoSource={
              subject.scene.photo
                ? { uri: getUri(getPhotoPath(subject.scene.photo.asset)), ...imageProps }
                : undefined
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 0, top: 0, pointerEvents: "none" }
});
