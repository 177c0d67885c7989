import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { getRectStyle } from "./getRectStyle";
import { getCornerRadii } from "../../services/layout/photoShape";
import type { ResolvedPhotoSlot } from "../../types/scene";

type PhotoClipProps = PropsWithChildren<{ slot: ResolvedPhotoSlot; unitSize: number }>;

/**
 * Clips its children to the photo slot's shape.
 *
 * iOS clips unequal corner radii with a layer mask, which a `renderInContext` capture may ignore.
 * An arch is therefore a view with equal radii whose bottom corners lie outside a rectangular clip.
 */
export function PhotoClip({ slot, unitSize, children }: PhotoClipProps): ReactNode {
  const radii = getCornerRadii(slot);
  const roundedHeight = slot.rect.height + radii.top - radii.bottom;
  return (
    <View
      style={[
        getRectStyle(slot.rect, unitSize),
        { overflow: "hidden", transform: [{ rotate: `${slot.rotation}deg` }] }
      ]}
    >
      <View
        style={{
          height: roundedHeight * unitSize,
          borderRadius: radii.top * unitSize,
          overflow: "hidden"
        }}
      >
        {children}
      </View>
    </View>
  );
}
