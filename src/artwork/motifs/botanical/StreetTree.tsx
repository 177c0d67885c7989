import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type StreetTreeProps = { placement: Placement; colors: ArtColors };

const CROWN_PATH =
  "M-26-72C-58-64-76-100-58-122C-72-146-58-172-40-176C-42-204-16-226 4-218C26-222 44-200 40-178C62-172 70-144 58-124C76-100 58-64 26-72C12-60-12-60-26-72Z";
const SHADE_PATH =
  "M40-178C62-172 70-144 58-124C76-100 58-64 26-72C12-60-12-60-26-72C-42-68-55-75-61-87C-44-80-30-84-22-92C-2-80 24-88 28-106C46-114 48-134 38-146Q48-162 40-178Z";
const TRUNK_PATH =
  "M-9 0Q-3-40-4-84Q-22-98-32-122Q-18-104-4-97L0-168L3-128Q16-136 24-154Q20-130 4-117Q3-40 9 0Z";
const LEAF_PATH = "M0 7Q-8 0 0-9Q8 0 0 7Z";
const LEAVES: readonly Placement[] = [
  { x: -46, y: -104, rotation: -60 },
  { x: -42, y: -138, rotation: -40 },
  { x: -18, y: -136, rotation: -20 },
  { x: -28, y: -162, rotation: -35 },
  { x: -20, y: -192, rotation: -25 },
  { x: 0, y: -182 },
  { x: 18, y: -198, rotation: 25 },
  { x: 24, y: -168, rotation: 30 },
  { x: 48, y: -146, rotation: 40 },
  { x: 24, y: -114, rotation: 50 },
  { x: 46, y: -98, rotation: 60 }
];

/** A tree 130 wide and 220 tall, standing centered on the origin. */
export function StreetTree({ placement, colors }: StreetTreeProps): ReactNode {
  const { foliage, gold, black } = colors;
  return (
    <G transform={formatTransform(placement)}>
      <Path d={CROWN_PATH} fill={foliage.base} />
      <Path d={SHADE_PATH} fill={foliage.dark} />
      <Path d={TRUNK_PATH} fill={mixColors(gold.deep, black, 0.45)} />
      <Path d={repeatPath(LEAF_PATH, LEAVES)} fill={foliage.light} />
    </G>
  );
}
