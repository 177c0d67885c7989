import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { Blossoms } from "./Blossoms";
import { Leaves } from "./Leaves";
import { Peony } from "./Peony";
import { Rose } from "./Rose";
import { Sprigs } from "./Sprigs";
import type { ArtColors } from "../../../types/artwork";
import {
  createDarkRamp,
  createDistantRamp,
  createLightRamp,
  createWhiteRamp
} from "../../derivedRamps";
import { formatTransform, type Placement, selectByStride } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

/** The parts of one plant, in drawing order. */
export type ClimbingRoseShape = {
  sprigs: readonly Placement[];
  stemPath: string;
  leaves: readonly Placement[];
  buds: readonly Placement[];
  blossoms: readonly Placement[];
  paleRoses: readonly Placement[];
  roses: readonly Placement[];
};

type ClimbingRoseProps = { placement: Placement; shape: ClimbingRoseShape; colors: ArtColors };

const BUD_PATH = "M0-4C-20-10-16-36-2-46C16-38 20-10 0-4Z";
const BUD_FOLD_PATH = "M0-4C-4-20 0-32 9-38C18-26 16-8 0-4Z";
const SEPALS_PATH = "M0 4C-14 0-18-12-17-24Q-8-18-4-12L0-22L4-12Q8-18 17-24C18-12 14 0 0 4Z";

/** Draws the stems, leaves, buds and flowers of `shape`. */
export function ClimbingRose({ placement, shape, colors }: ClimbingRoseProps): ReactNode {
  const { foliage, red } = colors;

  return (
    <G transform={formatTransform(placement)}>
      <Sprigs placements={shape.sprigs} ramp={createDistantRamp(colors)} />
      <RoundStroke d={shape.stemPath} stroke={foliage.dark} strokeWidth={5} />
      <Leaves placements={selectByStride(shape.leaves, 2, 0)} ramp={createDarkRamp(foliage)} />
      <Leaves placements={selectByStride(shape.leaves, 2, 1)} ramp={foliage} />
      <Path d={repeatPath(BUD_PATH, shape.buds)} fill={red.light} />
      <Path d={repeatPath(BUD_FOLD_PATH, shape.buds)} fill={red.dark} />
      <Path d={repeatPath(SEPALS_PATH, shape.buds)} fill={foliage.dark} />
      <Blossoms placements={shape.blossoms} ramp={createWhiteRamp(colors)} colors={colors} />
      {shape.paleRoses.map((rose, index) => (
        <Rose key={index} placement={rose} ramp={createLightRamp(red)} />
      ))}
      {shape.roses.map((rose, index) => (
        <Peony key={index} placement={rose} ramp={red} colors={colors} />
      ))}
    </G>
  );
}
