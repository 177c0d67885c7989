import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import { getWindowOpening } from "./windowOpening";
import { WindowsillForeground } from "./WindowsillForeground";
import { WindowView } from "./WindowView";
import type { BackdropProps } from "../../../types/artwork";
import { createLinearPlacements, formatTransform } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

const STRIPE_SPACING = 62.5;
const STRIPE_COUNT = 17;
const BUD_PATH =
  "M0 6C-8 4-10-2-9-6C-4-5-1-2 0 2C1-2 4-5 9-6C10-2 8 4 0 6ZM0-3C-4-7-3-12 0-15C3-12 4-7 0-3Z";

/** Wallpaper and a scalloped lower edge. With a photo, `WindowsillForeground` is the overlay. */
export function WindowsillBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const opening = getWindowOpening(layout);
  const sillY = opening.rect.y + opening.rect.height;
  const buds = createLinearPlacements(
    Math.floor(sillY / STRIPE_SPACING),
    { x: STRIPE_SPACING / 2, y: 36 },
    { x: 0, y: STRIPE_SPACING }
  );
  const columnPath = `M-1.5 0h3V${sillY}h-3Z${repeatPath(BUD_PATH, buds)}`;
  const columns = createLinearPlacements(STRIPE_COUNT, { x: 0, y: 0 }, { x: STRIPE_SPACING, y: 0 });
  return (
    <>
      <Rect width={layout.width} height={sillY} fill={colors.petal.faint} />
      <Path d={repeatPath(columnPath, columns)} fill={colors.background} fillOpacity={0.7} />
      <G transform={formatTransform({ x: 0, y: layout.height })}>
        <Path
          d={repeatPath(buildCirclePath(0, -8, STRIPE_SPACING / 2), columns)}
          fill={colors.petal.faint}
        />
        <Path
          d={repeatPath(BUD_PATH, columns)}
          transform="translate(0 -13)"
          fill={colors.petal.base}
        />
      </G>
      {!layout.photoSlot && (
        <>
          <WindowView opening={opening} colors={colors} />
          <WindowsillForeground colors={colors} layout={layout} />
        </>
      )}
    </>
  );
}
