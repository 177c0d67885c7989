import type { ReactNode } from "react";

import { CardThumbnail } from "./CardThumbnail";
import { TileCaption } from "./TileCaption";
import { CATEGORY_LABELS } from "../../data/designCategories";
import type { DesignPreview } from "../../hooks/useDesignPreviews";
import { Touchable } from "../controls/Touchable";

type DesignTileProps = DesignPreview & { width: number; onPress: () => void };

export function DesignTile({ design, card, width, onPress }: DesignTileProps): ReactNode {
  const categoryLabel = CATEGORY_LABELS[design.category];
  return (
    <Touchable
      label={`${design.name}, ${categoryLabel} design`}
      onPress={onPress}
      style={{ width }}
    >
      <CardThumbnail card={card} photo={null} width={width} />
      <TileCaption title={design.name} subtitle={categoryLabel} />
    </Touchable>
  );
}
