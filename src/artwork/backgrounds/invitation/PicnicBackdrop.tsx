import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { PicnicCloth } from "./PicnicCloth";
import { getRectCenter } from "../../../services/geometry/rects";
import type { ArtColors, BackdropProps } from "../../../types/artwork";
import { createWhiteRamp } from "../../derivedRamps";
import { Daisy } from "../../motifs/botanical/Daisy";
import { Leaves } from "../../motifs/botanical/Leaves";
import { BreadBoard } from "../../motifs/table/BreadBoard";
import { Cutlery } from "../../motifs/table/Cutlery";
import { DottedPlate } from "../../motifs/table/DottedPlate";
import { LatticePie } from "../../motifs/table/LatticePie";
import { LemonadeGlass } from "../../motifs/table/LemonadeGlass";
import { Strawberries } from "../../motifs/table/Strawberries";
import { WatermelonWedge } from "../../motifs/table/WatermelonWedge";
import { getTextEdges } from "../../paths/layoutBounds";
import { formatTransform, ORIGIN, type Placement } from "../../paths/placement";

type DishProps = { placement: Placement; colors: ArtColors };

const WEDGE_PLACEMENTS = [
  { x: 16, y: 22, rotation: 4, scale: 0.92 },
  { x: -14, y: 52, rotation: -24, scale: 0.92 },
  { x: 14, y: 84, rotation: 16, scale: 0.88 }
];

/** Berries of one layer do not overlap, because they share their paths. */
const BERRY_LAYERS = [
  [
    { x: -48, y: -34, rotation: -50, scale: 0.44 },
    { x: 58, y: 14, rotation: 20, scale: 0.45 },
    { x: -46, y: 46, rotation: 240, scale: 0.4 }
  ],
  [
    { x: 22, y: -50, rotation: 70, scale: 0.45 },
    { x: 2, y: 38, rotation: -16, scale: 0.48 }
  ]
];

function PieDish({ placement, colors }: DishProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <DottedPlate placement={ORIGIN} ramp={colors.foliage} colors={colors} />
      <LatticePie placement={{ x: 0, y: 0, scale: 0.87, rotation: 28 }} colors={colors} />
    </G>
  );
}

function WatermelonDish({ placement, colors }: DishProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <DottedPlate placement={ORIGIN} ramp={colors.gold} colors={colors} />
      {WEDGE_PLACEMENTS.map((wedge) => (
        <WatermelonWedge key={wedge.rotation} placement={wedge} colors={colors} />
      ))}
    </G>
  );
}

/** A daisy, its leaves and two strawberries, within 125 units of the origin. */
function Garnish({ placement, colors }: DishProps): ReactNode {
  const daisy = { x: 34, y: -30, scale: 0.52 };
  return (
    <G transform={formatTransform(placement)}>
      <Leaves
        placements={[-62, 30, 84].map((rotation) => ({ ...daisy, rotation, scale: 0.92 }))}
        ramp={colors.foliage}
      />
      <Daisy placement={daisy} ramp={createWhiteRamp(colors)} colors={colors} />
      <Strawberries
        placements={[
          { x: -62, y: 20, rotation: -28, scale: 0.47 },
          { x: 30, y: 66, rotation: 70, scale: 0.4 }
        ]}
        colors={colors}
      />
    </G>
  );
}

/** Bread, strawberries and lemonade, 1000 wide and 300 tall, below and right of the origin. */
function LowerDishes({ placement, colors }: DishProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <BreadBoard placement={{ x: 196, y: 144, rotation: 15, scale: 1.1 }} colors={colors} />
      <G transform={formatTransform({ x: 615, y: 186 })}>
        <DottedPlate
          placement={{ x: 0, y: 0, scale: 1.28 }}
          ramp={colors.foliage}
          colors={colors}
        />
        {BERRY_LAYERS.map((berries, index) => (
          <Strawberries key={index} placements={berries} colors={colors} />
        ))}
      </G>
      <LemonadeGlass placement={{ x: 868, y: 108, scale: 1.1, rotation: 84 }} colors={colors} />
    </G>
  );
}

export function PicnicBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { photoSlot } = layout;
  const { left, top, right, bottom } = getTextEdges(layout);
  const cutleryY = (top + bottom) / 2;
  const cutleryScale = Math.min((bottom - top) / 420, left / 135);
  const dishScale = Math.min(top / 148, 2.1);
  const lowerDishesY = Math.max(bottom, (bottom + layout.height - 265) / 2);

  return (
    <>
      <PicnicCloth colors={colors} layout={layout} />
      <Cutlery
        placement={{ x: 0.41 * left, y: cutleryY, scale: cutleryScale, rotation: -4 }}
        kind="fork"
        ramp={colors.foliage}
        colors={colors}
      />
      <Cutlery
        placement={{ x: right + 0.62 * left, y: cutleryY, scale: cutleryScale, rotation: 3 }}
        kind="knife"
        ramp={colors.foliage}
        colors={colors}
      />
      <LowerDishes placement={{ x: 0, y: lowerDishesY }} colors={colors} />
      {photoSlot ? (
        <>
          <PieDish placement={{ x: 90, y: 0.2 * top, scale: 1.65 }} colors={colors} />
          <WatermelonDish placement={{ x: 905, y: 0.22 * top, scale: 1.6 }} colors={colors} />
          <Garnish placement={{ x: 140, y: 0.74 * top, scale: top / 660 }} colors={colors} />
          <Garnish
            placement={{ x: 860, y: 0.76 * top, scale: top / 700, rotation: 150 }}
            colors={colors}
          />
          <DottedPlate
            placement={{ ...getRectCenter(photoSlot.rect), scale: photoSlot.rect.width / 165 }}
            ramp={colors.petal}
            colors={colors}
          />
        </>
      ) : (
        <>
          <PieDish
            placement={{ x: 128, y: top - 101 * dishScale, scale: dishScale }}
            colors={colors}
          />
          <WatermelonDish
            placement={{ x: 872, y: top - 96 * dishScale, scale: 0.94 * dishScale }}
            colors={colors}
          />
          <Garnish placement={{ x: 505, y: 0.44 * top }} colors={colors} />
        </>
      )}
    </>
  );
}
