import type { ComponentType, ReactNode } from "react";
import { Path } from "react-native-svg";

import type { FlowerSpecies, PetalColor, Plant } from "./meadowPlants";
import { rotateVector } from "../../../services/geometry/rotation";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { createLightRamp, createWhiteRamp } from "../../derivedRamps";
import { Bellflower } from "../../motifs/botanical/Bellflower";
import { BlossomSpray } from "../../motifs/botanical/BlossomSpray";
import { Coneflower } from "../../motifs/botanical/Coneflower";
import { Daisy } from "../../motifs/botanical/Daisy";
import { Lupine } from "../../motifs/botanical/Lupine";
import { Peony } from "../../motifs/botanical/Peony";
import { Poppy } from "../../motifs/botanical/Poppy";
import { Tulip } from "../../motifs/botanical/Tulip";
import { Yarrow } from "../../motifs/botanical/Yarrow";
import { RoundStroke } from "../../motifs/RoundStroke";
import {
  buildCurvePath,
  createAlternatingPlacements,
  type CubicCurve
} from "../../paths/cubicCurve";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type MeadowFlowersProps = { plants: readonly Plant[]; groundY: number; colors: ArtColors };

type FlowerHeadProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const FLOWER_HEADS: Record<FlowerSpecies, ComponentType<FlowerHeadProps>> = {
  bellflower: Bellflower,
  blossomSpray: BlossomSpray,
  coneflower: Coneflower,
  daisy: Daisy,
  lupine: Lupine,
  peony: Peony,
  poppy: Poppy,
  tulip: Tulip,
  yarrow: Yarrow
};

const STEM_LEAF_PATH = "M0 0C-14-20-14-48 3-76C12-48 13-22 0 0Z";
const STEM_LEAF_VEIN_PATH = "M0-6Q-2-36 2-64Q1-36 1-6Z";
const STEM_LEAF_SPACING = 95;

/** Returns a curve from the ground that meets the flower head along the head's axis. */
function createStemCurve({ x, y, rotation }: Plant, groundY: number): CubicCurve {
  const length = groundY - y;
  const headOffset = rotateVector({ x: 0, y: 0.35 * length }, 1.4 * rotation);
  const groundX = x + headOffset.x;
  return [
    { x: groundX, y: groundY },
    { x: groundX + 0.4 * headOffset.x, y: groundY - 0.3 * length },
    { x: groundX, y: y + headOffset.y },
    { x, y }
  ];
}

/** Flower heads on curved, leafy stems that start at `groundY`. */
export function MeadowFlowers({ plants, groundY, colors }: MeadowFlowersProps): ReactNode {
  const ramps: Record<PetalColor, ColorRamp> = {
    petal: colors.petal,
    blush: createLightRamp(colors.petal),
    gold: colors.gold,
    white: createWhiteRamp(colors)
  };
  const stemsPath = plants.map((plant) => buildCurvePath(createStemCurve(plant, groundY))).join("");
  const leaves = plants.flatMap((plant) =>
    createAlternatingPlacements(createStemCurve(plant, groundY), {
      count: Math.floor((groundY - plant.y) / STEM_LEAF_SPACING),
      range: [0.25, 0.82],
      scales: [1.1, 0.8],
      angle: 38
    })
  );
  return (
    <>
      <RoundStroke d={stemsPath} stroke={colors.foliage.dark} strokeWidth={5} />
      <Path d={repeatPath(STEM_LEAF_PATH, leaves)} fill={colors.foliage.base} />
      <Path d={repeatPath(STEM_LEAF_VEIN_PATH, leaves)} fill={colors.foliage.light} />
      {plants.map((plant, index) => {
        const FlowerHead = FLOWER_HEADS[plant.species];
        return (
          <FlowerHead key={index} placement={plant} ramp={ramps[plant.color]} colors={colors} />
        );
      })}
    </>
  );
}
