import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { CardSvg } from "./CardSvg";
import { StickerDrawing } from "./StickerDrawing";
import { formatTransform } from "../../artwork/paths/placement";
import type { Scene } from "../../types/scene";

/** All stickers share one `Svg`, because Android allocates a bitmap for each `Svg`. */
export function StickerLayer({ scene }: { scene: Scene }): ReactNode {
  return (
    scene.stickers.length > 0 && (
      <CardSvg cardSize={scene}>
        {scene.stickers.map(({ id, stickerId, x, y, scale, rotation }) => (
          <G
            key={id}
            transform={formatTransform({
              x: x * scene.width,
              y: y * scene.height,
              scale,
              rotation
            })}
          >
            <StickerDrawing stickerId={stickerId} palette={scene.palette} />
          </G>
        ))}
      </CardSvg>
    )
  );
}
