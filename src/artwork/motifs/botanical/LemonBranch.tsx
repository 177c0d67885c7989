import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { CitrusBlossoms } from "./CitrusBlossoms";
import { Leaves } from "./Leaves";
import { Lemon } from "./Lemon";
import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createDistantRamp } from "../../derivedRamps";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { RoundStroke } from "../RoundStroke";

/** The parts of one branch, in drawing order. */
export type LemonBranchShape = {
  backLeaves: readonly Placement[];
  stemPath: string;
  leaves: readonly Placement[];
  lemons: readonly Placement[];
  frontLeaves: readonly Placement[];
  buds: readonly Placement[];
  blossoms: readonly Placement[];
};

type LemonBranchProps = { placement: Placement; shape: LemonBranchShape; colors: ArtColors };

const LEAF_GLOSS_PATH = "M-16-28C-24-46-16-66-4-81C-13-64-18-48-16-28Z";
const CALYX_PATH = "M0-7C8-7 15-1 19 9L7 7L0 16L-7 7L-19 9C-15-1-8-7 0-7Z";
const BUD_STALKS_PATH = "M0 0Q2-24 0-48M1-12Q-6-24-18-30M1-18Q8-26 19-30";
const BUD_PATH = "M0 2C-12-6-12-28 0-30C12-28 12-6 0 2Z";
const BUD_HIGHLIGHT_PATH = "M0 2C-12-6-12-28 0-30Q5-14 0 2Z";
const BUD_CLUSTER: Placement[] = [
  { x: 0, y: -48 },
  { x: -18, y: -30, rotation: -46, scale: 0.85 },
  { x: 19, y: -30, rotation: 52, scale: 0.72 }
];

/** Draws the stems, glossy leaves, fruit and blossoms of `shape`. */
export function LemonBranch({ placement, shape, colors }: LemonBranchProps): ReactNode {
  const { foliage, amber, red } = colors;
  const stemColor = mixColors(foliage.deep, amber.deep, 0.5);

  const frontRamp = {
    ...foliage,
    light: foliage.pale,
    base: mixColors(foliage.base, amber.pale, 0.3),
    dark: mixColors(foliage.base, amber.light, 0.14)
  };
  return (
    <G transform={formatTransform(placement)}>
      <Leaves placements={shape.backLeaves} ramp={createDistantRamp(colors)} />
      <RoundStroke d={shape.stemPath} stroke={stemColor} strokeWidth={8} />
      <Leaves placements={shape.leaves} ramp={foliage} />
      <Path d={repeatPath(LEAF_GLOSS_PATH, shape.leaves)} fill={colors.white} fillOpacity={0.45} />
      {shape.lemons.map((lemon, index) => (
        <Lemon key={index} placement={lemon} colors={colors} />
      ))}
      <Path d={repeatPath(CALYX_PATH, shape.lemons)} fill={stemColor} />
      <Leaves placements={shape.frontLeaves} ramp={frontRamp} />
      <RoundStroke d={repeatPath(BUD_STALKS_PATH, shape.buds)} stroke={stemColor} strokeWidth={3} />
      <Path d={repeatPath(repeatPath(BUD_PATH, BUD_CLUSTER), shape.buds)} fill={red.base} />
      <Path
        d={repeatPath(repeatPath(BUD_HIGHLIGHT_PATH, BUD_CLUSTER), shape.buds)}
        fill={red.light}
      />
      <CitrusBlossoms placements={shape.blossoms} colors={colors} />
    </G>
  );
}
