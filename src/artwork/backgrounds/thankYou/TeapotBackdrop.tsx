import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { TeaSet } from "./TeaSet";
import { getTeaSetLayout } from "./teaSetLayout";
import type { BackdropProps } from "../../../types/artwork";
import { ClimbingRose, type ClimbingRoseShape } from "../../motifs/botanical/ClimbingRose";
import { WallTiles } from "../../motifs/home/WallTiles";
import { GinghamTabletop } from "../../motifs/table/GinghamTabletop";
import { TableSkirt } from "../../motifs/table/TableSkirt";
import { createLinearPlacements } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

const TABLE_DEPTH = 96;
/** The table covers half of the lower row of tiles. */
const HIDDEN_TILE_HEIGHT = 50;
const STRIPE_COUNT = 10;
const STRIPE_PATH = "M-22 0h44V1500h-44ZM-33 0h4V1500h-4ZM29 0h4V1500h-4Z";

/** From the card's top-right corner, within 235 of the right edge or 78 of the top edge. */
const CORNER_ROSE: ClimbingRoseShape = {
  sprigs: [
    { x: -200, y: 10, scale: 1.2, rotation: -92 },
    { x: -40, y: 180, scale: 1.25, rotation: 172 },
    { x: -90, y: 130, rotation: 204 },
    { x: -60, y: 40, rotation: -110 }
  ],
  stemPath: "M10 20C-120 60-260 0-420 34M0 40C-70 120-20 240-52 340M-60 150Q-150 190-176 250",
  leaves: [
    { x: -150, y: 70, rotation: -128 },
    { x: -110, y: 140, scale: 1.1, rotation: -118 },
    { x: -80, y: 170, scale: 1.1, rotation: -160 },
    { x: -250, y: 26, scale: 0.8, rotation: -108 },
    { x: -240, y: 26, scale: 0.8, rotation: -58 },
    { x: -330, y: 22, scale: 0.66, rotation: -116 },
    { x: -340, y: 22, scale: 0.66, rotation: -62 },
    { x: -42, y: 270, scale: 0.8, rotation: 140 },
    { x: -42, y: 280, scale: 0.8, rotation: -140 },
    { x: -30, y: 150, scale: 0.9, rotation: 150 },
    { x: -60, y: 50, rotation: 40 },
    { x: -120, y: 50, scale: 0.9, rotation: -20 }
  ],
  buds: [
    { x: -418, y: 34, rotation: -102 },
    { x: -52, y: 338, rotation: 196 },
    { x: -175, y: 248, rotation: 204 }
  ],
  blossoms: [
    { x: -274, y: 36, scale: 0.26 },
    { x: -180, y: 142, scale: 0.27, rotation: 20 },
    { x: -24, y: 172, scale: 0.24, rotation: 40 },
    { x: -112, y: 236, scale: 0.22 },
    { x: -24, y: 30, scale: 0.26 }
  ],
  paleRoses: [
    { x: -196, y: 44, scale: 0.5, rotation: -30 },
    { x: -58, y: 226, scale: 0.5, rotation: 16 }
  ],
  roses: [{ x: -96, y: 102, scale: 0.84, rotation: -24 }]
};

/** Striped wallpaper, roses, tiles and a table. With a photo, the overlay draws the tea set. */
export function TeapotBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { tableBackEdgeY } = getTeaSetLayout(layout);
  const stripeSpacing = layout.width / STRIPE_COUNT;
  const stripes = createLinearPlacements(
    STRIPE_COUNT,
    { x: stripeSpacing / 2, y: 0 },
    { x: stripeSpacing, y: 0 }
  );
  return (
    <>
      <Path d={repeatPath(STRIPE_PATH, stripes)} fill={colors.backgroundTint} />
      <ClimbingRose placement={{ x: layout.width, y: 0 }} shape={CORNER_ROSE} colors={colors} />
      <WallTiles
        bottom={tableBackEdgeY + HIDDEN_TILE_HEIGHT}
        ramp={colors.foliage}
        colors={colors}
      />
      <GinghamTabletop top={tableBackEdgeY} depth={TABLE_DEPTH} ramp={colors.red} colors={colors} />
      <TableSkirt top={tableBackEdgeY + TABLE_DEPTH} ramp={colors.red} colors={colors} />
      {!layout.photoSlot && <TeaSet colors={colors} layout={layout} />}
    </>
  );
}
