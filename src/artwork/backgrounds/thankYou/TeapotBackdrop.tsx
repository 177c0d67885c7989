import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { TeaSet } from "./TeaSet";
import { getTeaSetLayout } from "./teaSetLayout";
import { CARD_WIDTH } from "../../../services/layout/cardDimensions";
import type { BackdropProps } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createLinearPlacements, formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

const TILE_PATH = "M-48-48H48V48H-48Z";
const TILE_PETAL_PATH = "M0-6Q-13-22 0-40Q13-22 0-6ZM13-13L16-22L22-22L22-16Z";
const SCALLOP_PATH = "M-25 0H25V8C25 40-25 40-25 8Z";
const FRONT_EDGE_Y = 100;

/** Returns `count` placements evenly spread over the card's width. */
function createRow(count: number, y: number): Placement[] {
  const spacing = CARD_WIDTH / count;
  return createLinearPlacements(count, { x: spacing / 2, y }, { x: spacing, y: 0 });
}

/** A lace valance, wall tiles and a gingham tablecloth. With a photo, the overlay draws the tea set. */
export function TeapotBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { accent, secondary, white } = colors;
  const tiles = [...createRow(10, -150), ...createRow(10, -50)];
  const lacePath =
    SCALLOP_PATH +
    buildCirclePath(0, 21, 3.6) +
    buildCirclePath(-12, 14, 2.6) +
    buildCirclePath(12, 14, 2.6);
  const valanceScallops = createRow(12, 0).map((scallop) => ({ ...scallop, scale: 20 / 12 }));
  return (
    <>
      <Path d={repeatPath(lacePath, valanceScallops)} fill={secondary.faint} fillRule="evenodd" />
      <G transform={formatTransform({ x: 0, y: getTeaSetLayout(layout).tableBackEdgeY })}>
        <Path d={repeatPath(TILE_PATH, tiles)} fill={secondary.faint} />
        <Path
          d={repeatPath(buildRadialPath(TILE_PETAL_PATH, 4, 45), tiles)}
          fill={colors.backgroundTint}
        />
        <Path d="M0 0H1000V260H0Z" fill={mixColors(white, accent.pale, 0.45)} />
        <Path
          d={repeatPath("M-16 0H16V160H-16Z", createRow(16, FRONT_EDGE_Y))}
          fill={accent.base}
          fillOpacity={0.55}
        />
        <Path
          d="M0 124H1000M0 188H1000M0 252H1000"
          stroke={accent.base}
          strokeWidth={32}
          strokeOpacity={0.55}
        />
        <Path
          d={repeatPath(lacePath, createRow(20, FRONT_EDGE_Y))}
          fill={white}
          fillRule="evenodd"
        />
        <Path
          d={`M0 ${FRONT_EDGE_Y}H1000`}
          stroke={accent.light}
          strokeWidth={3}
          strokeDasharray="10 7"
        />
      </G>
      {!layout.photoSlot && <TeaSet colors={colors} layout={layout} />}
    </>
  );
}
