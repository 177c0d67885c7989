import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { getRectCenter } from "../../../services/geometry/rects";
import type { BackdropProps } from "../../../types/artwork";
import type { Rect } from "../../../types/geometry";
import {
  PICTURE_WINDOW_HOUSE_WIDTH,
  PICTURE_WINDOW_WIDTH,
  PictureWindowHouse
} from "../../motifs/home/PictureWindowHouse";
import { PitchedRoofHouse } from "../../motifs/home/PitchedRoofHouse";
import { Sidewalk, SIDEWALK_HEIGHT } from "../../motifs/home/Sidewalk";
import { TownhouseRow } from "../../motifs/home/TownhouseRow";
import { CLOUD_SHAPES } from "../../motifs/sky/Cloud";
import { CloudBank } from "../../motifs/sky/CloudBank";
import { DistantBirds } from "../../motifs/sky/DistantBirds";
import { getTextEdges } from "../../paths/layoutBounds";
import { formatTransform, ORIGIN, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

/** From the card's bottom edge to the text, at scale 1. */
const STREET_HEIGHT = 496;

const CLOUDS: readonly Placement[] = [
  { x: 170, y: 110, scale: 1.4 },
  { x: 830, y: 90, scale: 1.1, isMirrored: true },
  { x: 960, y: 370, scale: 1.3 },
  { x: 50, y: 400, scale: 1, isMirrored: true }
];

function Street({ colors, layout }: BackdropProps): ReactNode {
  const scale = (layout.height - getTextEdges(layout).bottom) / STREET_HEIGHT;

  return (
    <G
      transform={formatTransform({
        x: layout.width / 2,
        y: layout.height - SIDEWALK_HEIGHT * scale,
        scale
      })}
    >
      <Circle cx={292} cy={-338} r={58} fill={colors.amber.light} />
      <CloudBank placement={{ x: 0, y: -250 }} color={colors.petal.faint} />
      <DistantBirds placement={{ x: -290, y: -380 }} color={colors.petal.base} />
      <Sidewalk placement={ORIGIN} colors={colors} />
      <TownhouseRow placement={ORIGIN} gapWidth={200} colors={colors} />
      <PitchedRoofHouse
        placement={ORIGIN}
        wallRamp={colors.petal}
        trimRamp={colors.foliage}
        colors={colors}
      />
    </G>
  );
}

function StreetWithPhoto({
  colors,
  layout,
  photoRect
}: BackdropProps & { photoRect: Rect }): ReactNode {
  const base = { x: getRectCenter(photoRect).x, y: layout.height - SIDEWALK_HEIGHT };
  const houseScale = photoRect.width / PICTURE_WINDOW_WIDTH;
  // On a square card only one half of the row shows, and it passes under the text.
  const isSquare = layout.height === layout.width;
  const rowScale = isSquare ? 0.78 : 0.9;
  return (
    <>
      <CloudBank
        placement={{ x: layout.width / 2, y: getTextEdges(layout).bottom + 190 }}
        color={colors.petal.faint}
      />
      <Sidewalk placement={{ x: layout.width / 2, y: base.y }} colors={colors} />
      <TownhouseRow
        placement={{ ...base, scale: rowScale, isMirrored: isSquare }}
        gapWidth={(PICTURE_WINDOW_HOUSE_WIDTH * houseScale) / rowScale}
        colors={colors}
      />
      <PictureWindowHouse
        placement={{ ...base, scale: houseScale }}
        windowTop={(photoRect.y - base.y) / houseScale}
        windowBottom={(photoRect.y + photoRect.height - base.y) / houseScale}
        wallRamp={colors.petal}
        trimRamp={colors.foliage}
        colors={colors}
      />
    </>
  );
}

export function NewHomeBackdrop({ colors, layout }: BackdropProps): ReactNode {
  return (
    <>
      <Path d={repeatPath(CLOUD_SHAPES.round.outline, CLOUDS)} fill={colors.backgroundTint} />
      <DistantBirds placement={{ x: 880, y: 62, isMirrored: true }} color={colors.petal.light} />
      {layout.photoSlot ? (
        <StreetWithPhoto colors={colors} layout={layout} photoRect={layout.photoSlot.rect} />
      ) : (
        <Street colors={colors} layout={layout} />
      )}
    </>
  );
}
