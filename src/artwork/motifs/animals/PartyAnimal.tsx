import type { ComponentType, ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { AnimalTorso } from "./AnimalTorso";
import { BearHead } from "./BearHead";
import { CatHead } from "./CatHead";
import { FoxHead } from "./FoxHead";
import { type AnimalSpecies, getFurColors } from "./furColors";
import { RabbitHead } from "./RabbitHead";
import type { ArtColors } from "../../../types/artwork";
import { createWhiteRamp } from "../../derivedRamps";
import { formatTransform, ORIGIN, type Placement } from "../../paths/placement";
import { HEART_PATH } from "../../paths/shapes";
import { Blossoms } from "../botanical/Blossoms";
import { Leaves } from "../botanical/Leaves";
import { Bow } from "../ornaments/Bow";
import { Gift } from "../party/Gift";
import { PartyHat } from "../party/PartyHat";
import { RoundStroke } from "../RoundStroke";
import { Cupcake } from "../table/Cupcake";

type FigureProps = { colors: ArtColors };
type PartyAnimalProps = { species: AnimalSpecies; placement: Placement; colors: ArtColors };

const BOUQUET_STEMS_PATH = "M-30 160Q0 200 8 250M0 140V252M30 160Q0 200-9 248";
const BOUQUET_LEAVES: readonly Placement[] = [
  { x: -24, y: 176, scale: 0.62, rotation: -70 },
  { x: 24, y: 176, scale: 0.62, rotation: 70 },
  { x: -14, y: 160, scale: 0.62, rotation: -36 },
  { x: 14, y: 160, scale: 0.62, rotation: 38 }
];
const BOUQUET_BLOSSOMS: readonly Placement[] = [
  { x: -32, y: 160, scale: 0.25 },
  { x: 0, y: 134, scale: 0.27, rotation: 30 },
  { x: 31, y: 162, scale: 0.24, rotation: 10 }
];
const ENVELOPE_PATH = "M-56 152H56V228H-56ZM-56 152H56L0 192Z";

function PartyBear({ colors }: FigureProps): ReactNode {
  return (
    <>
      <AnimalTorso ramp={colors.petal} fur={getFurColors("bear", colors)} knit="zigzags">
        <Cupcake placement={{ x: 0, y: 246, scale: 0.47 }} ramp={colors.foliage} colors={colors} />
      </AnimalTorso>
      <G transform="rotate(-4)">
        <BearHead placement={ORIGIN} colors={colors} />
        <PartyHat
          placement={{ x: 0, y: -94, scale: 0.86 }}
          ramp={colors.foliage}
          trimRamp={colors.gold}
          colors={colors}
          pattern="stripes"
        />
      </G>
    </>
  );
}

function PartyFox({ colors }: FigureProps): ReactNode {
  return (
    <>
      <AnimalTorso ramp={colors.foliage} fur={getFurColors("fox", colors)} knit="stripes">
        <Gift
          placement={{ x: 0, y: 242, scale: 0.8, rotation: -3 }}
          size={{ width: 132, height: 116 }}
          ramp={colors.gold}
          ribbonRamp={colors.petal}
          pattern="dots"
        />
      </AnimalTorso>
      <G transform="rotate(-7)">
        <FoxHead placement={ORIGIN} colors={colors} />
        <PartyHat
          placement={{ x: 0, y: -80, scale: 0.82 }}
          ramp={colors.petal}
          trimRamp={colors.foliage}
          colors={colors}
          pattern="dots"
        />
      </G>
    </>
  );
}

function PartyRabbit({ colors }: FigureProps): ReactNode {
  return (
    <>
      <AnimalTorso ramp={colors.gold} fur={getFurColors("rabbit", colors)} knit="dots">
        <RoundStroke d={BOUQUET_STEMS_PATH} stroke={colors.foliage.dark} strokeWidth={5} />
        <Leaves placements={BOUQUET_LEAVES} ramp={colors.foliage} />
        <Blossoms placements={BOUQUET_BLOSSOMS} ramp={colors.petal} colors={colors} />
      </AnimalTorso>
      <G transform="rotate(5)">
        <RabbitHead placement={ORIGIN} colors={colors} />
        <PartyHat
          placement={{ x: 0, y: -78, scale: 0.7 }}
          ramp={colors.petal}
          trimRamp={colors.gold}
          colors={colors}
          pattern="zigzags"
        />
      </G>
    </>
  );
}

function PartyCat({ colors }: FigureProps): ReactNode {
  return (
    <>
      <AnimalTorso ramp={colors.petal} fur={getFurColors("cat", colors)} knit="dots">
        <Path
          d={ENVELOPE_PATH}
          fill={colors.white}
          stroke={createWhiteRamp(colors).dark}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d={HEART_PATH} transform="translate(0 188) scale(1.4)" fill={colors.red.base} />
      </AnimalTorso>
      <G transform="rotate(8)">
        <CatHead placement={ORIGIN} colors={colors} />
        <PartyHat
          placement={{ x: 0, y: -78, scale: 0.82 }}
          ramp={colors.gold}
          trimRamp={colors.foliage}
          colors={colors}
          pattern="stripes"
        />
      </G>
      <Bow placement={{ x: -6, y: 108, scale: 0.56, rotation: 4 }} ramp={colors.gold} />
    </>
  );
}

const FIGURE_BY_SPECIES: Record<AnimalSpecies, ComponentType<FigureProps>> = {
  bear: PartyBear,
  fox: PartyFox,
  rabbit: PartyRabbit,
  cat: PartyCat
};

/** An animal with a hat and a present. Its head is centered on the origin; y is in [-236, 520]. */
export function PartyAnimal({ species, placement, colors }: PartyAnimalProps): ReactNode {
  const Figure = FIGURE_BY_SPECIES[species];
  return (
    <G transform={formatTransform(placement)}>
      <Figure colors={colors} />
    </G>
  );
}
