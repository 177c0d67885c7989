import type { ReactNode } from "react";
import { G, Rect } from "react-native-svg";

import { getWindowOpening } from "./windowOpening";
import type { ArtColors, BackdropProps } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createCrustRamp, createLimeRamp, createWhiteRamp } from "../../derivedRamps";
import { SleepingCat } from "../../motifs/animals/SleepingCat";
import { Monstera } from "../../motifs/botanical/Monstera";
import { Pilea } from "../../motifs/botanical/Pilea";
import { PothosVines } from "../../motifs/botanical/PothosVines";
import { PricklyPear } from "../../motifs/botanical/PricklyPear";
import { SnakePlant } from "../../motifs/botanical/SnakePlant";
import { PatternedPot } from "../../motifs/home/PatternedPot";
import { PhotoOutline } from "../../motifs/PhotoOutline";
import { RoundStroke } from "../../motifs/RoundStroke";
import type { CubicCurve } from "../../paths/cubicCurve";
import { formatTransform, type Placement } from "../../paths/placement";

type PlantGroupProps = { placement: Placement; colors: ArtColors };

const PLANTER_CORDS_PATH = "M0-400V-140L-36-70M0-140V-70M0-140L36-70";
const PLANTER_VINES: CubicCurve[] = [
  [
    { x: -8, y: -72 },
    { x: -60, y: -96 },
    { x: -70, y: -40 },
    { x: -62, y: 20 }
  ],
  [
    { x: 8, y: -72 },
    { x: 76, y: -96 },
    { x: 56, y: 10 },
    { x: 66, y: 110 }
  ]
];

/** A monstera on the origin and a cactus to its right. */
function LeftPlants({ placement, colors }: PlantGroupProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <Monstera placement={{ x: 0, y: -126 }} ramp={colors.foliage} />
      <PatternedPot
        placement={{ x: 0, y: 0, scale: 1.28 }}
        pattern="zigzag"
        ramp={colors.petal}
        colors={colors}
      />
      <PricklyPear placement={{ x: 138, y: -70, scale: 0.86 }} colors={colors} />
      <PatternedPot
        placement={{ x: 138, y: 0, scale: 0.74 }}
        pattern="dots"
        ramp={colors.gold}
        colors={colors}
      />
    </G>
  );
}

/** A snake plant on the origin and a money plant to its left. */
function RightPlants({ placement, colors }: PlantGroupProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <SnakePlant placement={{ x: 0, y: -114, scale: 0.86 }} colors={colors} />
      <PatternedPot
        placement={{ x: 0, y: 0, scale: 1.16 }}
        pattern="sprigs"
        ramp={createWhiteRamp(colors)}
        colors={colors}
      />
      <Pilea placement={{ x: -128, y: -80, scale: 0.95 }} ramp={createLimeRamp(colors)} />
      <PatternedPot
        placement={{ x: -128, y: 0, scale: 0.82 }}
        pattern="scallops"
        ramp={colors.petal}
        colors={colors}
      />
    </G>
  );
}

/** A pothos in a pot whose base is the origin, on cords 400 long. */
function HangingPlanter({ placement, colors }: PlantGroupProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke d={PLANTER_CORDS_PATH} stroke={colors.gold.deep} strokeWidth={2.5} />
      <PatternedPot
        placement={{ x: 0, y: 0, scale: 0.74 }}
        pattern="scallops"
        ramp={colors.gold}
        colors={colors}
      />
      <PothosVines curves={PLANTER_VINES} ramp={createLimeRamp(colors)} />
    </G>
  );
}

/** A small pot on the origin, with a vine that trails `length` below it. */
function TrailingPothos({
  placement,
  colors,
  length
}: PlantGroupProps & { length: number }): ReactNode {
  const vines: CubicCurve[] = [
    [
      { x: 8, y: -58 },
      { x: 8, y: -76 },
      { x: 4, y: -96 },
      { x: -10, y: -116 }
    ],
    [
      { x: -16, y: -62 },
      { x: 40, y: 0.25 * length },
      { x: -26, y: 0.6 * length },
      { x: 22, y: length }
    ]
  ];
  return (
    <G transform={formatTransform(placement)}>
      <PatternedPot
        placement={{ x: 0, y: 0, scale: 0.6 }}
        pattern="dots"
        ramp={colors.gold}
        colors={colors}
      />
      <PothosVines curves={vines} ramp={createLimeRamp(colors)} />
    </G>
  );
}

/** The window frame, the sill and everything that stands on it. */
export function WindowsillForeground({ colors, layout }: BackdropProps): ReactNode {
  const { width, height, photoSlot } = layout;
  const { foliage, white } = colors;
  const wood = createCrustRamp(colors);
  const opening = getWindowOpening(layout);
  const sillY = opening.rect.y + opening.rect.height;
  const scale = Math.min(sillY / 550, 1.04);
  const catScale = photoSlot ? 0.7 * scale : 1.1 * scale;
  const plantInset = photoSlot ? 118 : 146;
  return (
    <>
      <PhotoOutline slot={opening} outset={24} stroke={foliage.light} strokeWidth={14} />
      <PhotoOutline slot={opening} outset={9} stroke={white} strokeWidth={22} />
      <Rect y={sillY} width={width} height={40} fill={mixColors(wood.deep, colors.black, 0.35)} />
      <Rect y={sillY} width={width} height={27} fill={wood.deep} />
      <Rect y={sillY - 2} width={width} height={10} fill={mixColors(wood.deep, wood.dark, 0.6)} />
      <HangingPlanter placement={{ x: 912, y: 0.27 * sillY, scale: 0.9 * scale }} colors={colors} />
      <LeftPlants placement={{ x: plantInset, y: sillY + 4, scale }} colors={colors} />
      <RightPlants placement={{ x: width - plantInset, y: sillY + 4, scale }} colors={colors} />
      <TrailingPothos
        placement={{ x: 20, y: sillY + 4 }}
        colors={colors}
        length={0.7 * (height - sillY)}
      />
      <TrailingPothos
        placement={{ x: width - 20, y: sillY + 4, isMirrored: true }}
        colors={colors}
        length={0.5 * (height - sillY)}
      />
      <SleepingCat placement={{ x: width / 2, y: sillY + 4, scale: catScale }} colors={colors} />
    </>
  );
}
