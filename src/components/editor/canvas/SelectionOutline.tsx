import type { ReactNode } from "react";
import { View } from "react-native";

import { getBoundingRect, insetRect } from "../../../services/geometry/rects";
import { selectionOutline } from "../../../theme/theme";
import type { Selection } from "../../../types/editor";
import type { Rect } from "../../../types/geometry";
import type { Scene } from "../../../types/scene";
import { getRectStyle } from "../../canvas/getRectStyle";

/** In card units. */
const OUTLINE_PADDING = 12;

function findOutlinedArea(
  scene: Scene,
  selection: Selection | null
): { rect: Rect; rotation: number } | undefined {
  if (selection?.kind === "text") {
    const rects = scene.textBlocks
      .filter(({ field }) => field === selection.field)
      .map(({ bounds }) => bounds);
    return rects.length > 0 ? { rect: getBoundingRect(rects), rotation: 0 } : undefined;
  }
  return selection?.kind === "photo" ? scene.photo?.slot : undefined;
}

type SelectionOutlineProps = { scene: Scene; selection: Selection | null; unitSize: number };

/** Outlines the selected text or photo. */
export function SelectionOutline({ scene, selection, unitSize }: SelectionOutlineProps): ReactNode {
  const area = findOutlinedArea(scene, selection);
  return (
    area && (
      <View
        style={[
          selectionOutline,
          getRectStyle(insetRect(area.rect, -OUTLINE_PADDING), unitSize),
          { transform: [{ rotate: `${area.rotation}deg` }] }
        ]}
      />
    )
  );
}
