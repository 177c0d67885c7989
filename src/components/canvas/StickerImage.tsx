import type { ReactNode } from "react";
import { Svg } from "react-native-svg";

import { StickerDrawing, type StickerDrawingProps } from "./StickerDrawing";

/** Fills its parent, which must be square. */
export function StickerImage(drawingProps: StickerDrawingProps): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <StickerDrawing {...drawingProps} />
    </Svg>
  );
}
