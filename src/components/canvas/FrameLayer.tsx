import { memo, type ReactNode } from "react";

import { CardSvg } from "./CardSvg";
import { getArtColors } from "../../artwork/artColors";
import { frameArtById } from "../../artwork/frames";
import { getCardSize } from "../../services/layout/cardDimensions";
import type { Scene } from "../../types/scene";

type FrameLayerProps = Pick<Scene, "frameId" | "sizeKey" | "palette">;

export const FrameLayer = memo(function FrameLayer({
  frameId,
  sizeKey,
  palette
}: FrameLayerProps): ReactNode {
  const FrameArt = frameId === null ? undefined : frameArtById[frameId];
  const cardSize = getCardSize(sizeKey);
  return (
    FrameArt && (
      <CardSvg cardSize={cardSize}>
        <FrameArt {...cardSize} colors={getArtColors(palette)} />
      </CardSvg>
    )
  );
});
