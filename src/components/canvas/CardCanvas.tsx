import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ArtworkLayer } from "./ArtworkLayer";
import { FrameLayer } from "./FrameLayer";
import { PhotoClip } from "./PhotoClip";
import { PhotoImage, type PhotoSource } from "./PhotoImage";
import { StickerLayer } from "./StickerLayer";
import { TextLayer } from "./TextLayer";
import { describeScene } from "../../services/layout/describeScene";
import type { Scene } from "../../types/scene";

type CardCanvasProps = {
  scene: Scene;
  /** In layout points. The height follows from the scene. */
  width: number;
  photoSource?: PhotoSource;
  /** Replaces the static image inside the photo slot. */
  editablePhoto?: ReactNode;
  /** Replaces the static stickers. */
  editableStickers?: ReactNode;
};

/** The one renderer of a card, for the screen, thumbnails and exported files. */
export function CardCanvas({
  scene,
  width,
  photoSource,
  editablePhoto,
  editableStickers
}: CardCanvasProps): ReactNode {
  const { designId, frameId, sizeKey, palette, photo } = scene;
  const unitSize = width / scene.width;
  const artworkProps = { designId, sizeKey, palette, hasPhoto: photo !== null };
  return (
    <View
      accessible
      role="img"
      aria-label={describeScene(scene)}
      style={[
        styles.canvas,
        { width, height: scene.height * unitSize, backgroundColor: palette.background }
      ]}
    >
      <ArtworkLayer {...artworkProps} part="backdrop" />
      {photo && (
        <PhotoClip slot={photo.slot} unitSize={unitSize}>
          {editablePhoto ??
            (photoSource && <PhotoImage photo={photo} source={photoSource} unitSize={unitSize} />)}
        </PhotoClip>
      )}
      <ArtworkLayer {...artworkProps} part="photoOverlay" />
      <FrameLayer frameId={frameId} sizeKey={sizeKey} palette={palette} />
      <TextLayer scene={scene} unitSize={unitSize} />
      {editableStickers ?? <StickerLayer scene={scene} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: "hidden", pointerEvents: "none" }
});
