import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { AnimalGroup, type ArrangedAnimal, getAnimalAreaHeight } from "./AnimalGroup";
import type { BackdropProps } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { Ferns } from "../../motifs/botanical/Ferns";
import { Sprigs } from "../../motifs/botanical/Sprigs";
import { Confetti } from "../../motifs/party/Confetti";
import { CurlingRibbon } from "../../motifs/party/CurlingRibbon";
import { PaperChain } from "../../motifs/party/PaperChain";
import { createSwagCurve } from "../../paths/cubicCurve";
import { getTextEdges } from "../../paths/layoutBounds";
import { formatTransform, type Placement } from "../../paths/placement";

const ANIMAL_ROW: readonly ArrangedAnimal[] = [
  { species: "bear", x: 384, elevation: 0.52, scale: 1.08 },
  { species: "rabbit", x: 634, elevation: 0.49, scale: 1 },
  { species: "fox", x: 140, elevation: 0.42, scale: 0.93 },
  { species: "cat", x: 864, elevation: 0.41, scale: 0.91 }
];
const ANIMALS_BEHIND_PHOTO: readonly ArrangedAnimal[] = [
  { species: "bear", x: 130, elevation: 0.62, scale: 0.8 },
  { species: "rabbit", x: 868, elevation: 0.59, scale: 0.8, isMirrored: true }
];

/**
 * The hedge, its plants and the confetti above it have their origin at the card's bottom center.
 */
const HEDGE_HEIGHT = 530;
const HEDGE_PATH =
  "M-520 2V-350C-490-410-410-410-380-360C-350-430-250-430-220-380C-190-450-70-450-40-390C0-460 110-450 140-390C180-440 270-420 290-360C330-410 410-400 430-350C460-380 500-380 520-360V2Z";
const FERNS: readonly Placement[] = [
  { x: -490, y: 0, scale: 2.5 },
  { x: -250, y: 0, scale: 2.25, rotation: -10 },
  { x: 20, y: 0, scale: 2.25, rotation: -7 },
  { x: 492, y: 0, scale: 2.4, isMirrored: true }
];
const SPRIGS: readonly Placement[] = [
  { x: -480, y: 0, scale: 1.3, rotation: -8 },
  { x: 485, y: 0, scale: 1.3, rotation: 8, isMirrored: true }
];
const CONFETTI: readonly Placement[] = [
  { x: -410, y: -480, rotation: 30 },
  { x: -340, y: -465, rotation: -20 },
  { x: -290, y: -500, rotation: 10 },
  { x: -225, y: -460, rotation: 50 },
  { x: -190, y: -500, rotation: 70 },
  { x: -55, y: -465, rotation: 15 },
  { x: -20, y: -505, rotation: -40 },
  { x: 130, y: -500, rotation: -20 },
  { x: 215, y: -480, rotation: 20 },
  { x: 290, y: -505, rotation: 60 },
  { x: 325, y: -450, rotation: 35 },
  { x: 400, y: -480, rotation: -30 }
];

/** Paper chains along the top edge and ribbons down the sides, all within the outer 80. */
function Garlands({ colors, layout }: BackdropProps): ReactNode {
  const { width } = layout;
  const ribbonLength = getTextEdges(layout).bottom - 170;
  return (
    <>
      <CurlingRibbon placement={{ x: 46, y: -10 }} ramp={colors.gold} length={ribbonLength} />
      <CurlingRibbon
        placement={{ x: width - 46, y: -10, isMirrored: true }}
        ramp={colors.gold}
        length={ribbonLength}
      />
      {[0, width / 2].map((x) => (
        <PaperChain
          key={x}
          curve={createSwagCurve({ x, y: -6 }, { x: x + width / 2, y: -6 }, 66)}
          linkCount={17}
          colors={colors}
        />
      ))}
    </>
  );
}

export function PartyAnimalsBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { width, height, photoSlot } = layout;
  const scale = getAnimalAreaHeight(layout) / HEDGE_HEIGHT;
  // Plants and confetti grow with the hedge but keep their x on the card, between the animals.
  const cancelHorizontalScale = (placement: Placement): Placement => ({
    ...placement,
    x: placement.x / scale
  });
  return (
    <>
      <Garlands colors={colors} layout={layout} />
      <G transform={formatTransform({ x: width / 2, y: height, scale })}>
        <Path d={HEDGE_PATH} fill={colors.gold.faint} />
        <Ferns
          placements={FERNS.map(cancelHorizontalScale)}
          color={mixColors(colors.foliage.faint, colors.foliage.base, 0.4)}
        />
        <Sprigs placements={SPRIGS.map(cancelHorizontalScale)} ramp={colors.foliage} />
        {!photoSlot && (
          <Confetti placements={CONFETTI.map(cancelHorizontalScale)} colors={colors} />
        )}
      </G>
      <AnimalGroup
        animals={photoSlot ? ANIMALS_BEHIND_PHOTO : ANIMAL_ROW}
        colors={colors}
        layout={layout}
      />
    </>
  );
}
