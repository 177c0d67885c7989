import type { ReactNode } from "react";
import { View } from "react-native";

import { getRectStyle } from "./getRectStyle";
import { StickerImage } from "./StickerImage";
import { getStickerRect } from "../../services/layout/stickerGeometry";
import type { Scene } from "../../types/scene";

export function StickerLayer({ scene, unitSize }: { scene: Scene; unitSize: number }): ReactNode {
  return scene.stickers.map((placement) => (
    <View
      key={placement.id}
      style={[
        getRectStyle(getStickerRect(placement, scene), unitSize),
        { transform: [{ rotate: `${placement.rotation}deg` }] }
      ]}
    >
      <StickerImage stickerId={placement.stickerId} palette={scene.palette} />
    </View>
  ));
}
