import { memo, type ReactNode } from "react";

import { CardSvg } from "./CardSvg";
import { getArtColors } from "../../artwork/artColors";
import { backgroundArtByDesignId } from "../../artwork/backgrounds";
import { resolveDesignLayout } from "../../services/layout/resolveLayout";
import type { Scene } from "../../types/scene";

type ArtworkLayerProps = Pick<Scene, "designId" | "sizeKey" | "palette"> & {
  hasPhoto: boolean;
  part: "backdrop" | "photoOverlay";
};

export const ArtworkLayer = memo(function ArtworkLayer({
  designId,
  sizeKey,
  palette,
  hasPhoto,
  part
}: ArtworkLayerProps): ReactNode {
  const art = designId === null ? undefined : backgroundArtByDesignId[designId];
  if (art === undefined) {
    return null;
  }
  const layout = resolveDesignLayout(designId, sizeKey, hasPhoto);
  const colors = getArtColors(palette);
  if (part === "backdrop") {
    return (
      <CardSvg cardSize={layout}>
        <art.Backdrop colors={colors} layout={layout} />
      </CardSvg>
    );
  }
  return (
    art.PhotoOverlay &&
    layout.photoSlot && (
      <CardSvg cardSize={layout}>
        <art.PhotoOverlay colors={colors} layout={layout} photoSlot={layout.photoSlot} />
      </CardSvg>
    )
  );
});
