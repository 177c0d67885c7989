import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildStalksPath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type PileaProps = { placement: Placement; ramp: ColorRamp };

const LEAF_PATH = "M0-22C14-23 23-12 22 1C21 14 12 22 0 22C-14 22-23 12-22-1C-21-13-12-21 0-22Z";
const LEAF_MARK_PATH = "M0-6h.1M-15-3Q-14-12-7-15";
const LEAF_LAYERS = [
  [
    { x: -52, y: -72 },
    { x: 2, y: -128, scale: 1.1 },
    { x: 54, y: -62, scale: 1.05 },
    { x: -4, y: -62, scale: 0.8 }
  ],
  [
    { x: -32, y: -104, scale: 0.9 },
    { x: 34, y: -96 },
    { x: -50, y: -30, scale: 0.9 },
    { x: 36, y: -26, scale: 0.85 }
  ]
];

/** A money plant with round leaves, 155 wide and 155 tall. Its stalks meet at the origin. */
export function Pilea({ placement, ramp }: PileaProps): ReactNode {
  const leaves = LEAF_LAYERS.flat();
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke d={buildStalksPath(leaves, 6)} stroke={ramp.dark} strokeWidth={3} />
      {LEAF_LAYERS.map((layer, index) => (
        <Path
          key={index}
          d={repeatPath(LEAF_PATH, layer)}
          fill={mixColors(ramp.dark, ramp.light, 0.2 + 0.45 * index)}
        />
      ))}
      <RoundStroke d={repeatPath(LEAF_MARK_PATH, leaves)} stroke={ramp.pale} strokeWidth={2.6} />
    </G>
  );
}
