import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { SPARKLE_PATH } from "../../paths/shapes";
import { LaurelLeaves } from "../botanical/LaurelLeaves";
import { RoundStroke } from "../RoundStroke";

type LaurelRuleProps = { placement: Placement; ramp: ColorRamp };

const STEMS_PATH = "M-186 0H-42M42 0H186";
const LEAF_PAIR_OFFSETS = [56, 94, 129, 161];
const TIP_LEAF = { x: 184, y: 0, rotation: 90, scale: 0.38 };

/** A sparkle between two straight laurel sprigs, 444 wide and 60 tall, centered on the origin. */
export function LaurelRule({ placement, ramp }: LaurelRuleProps): ReactNode {
  const pairedLeaves = LEAF_PAIR_OFFSETS.flatMap((x, index) =>
    [56, 120].map((rotation) => ({ x, y: 0, rotation, scale: 0.5 - 0.04 * index }))
  );
  const leaves = [...pairedLeaves, TIP_LEAF].flatMap((leaf) => [
    leaf,
    { ...leaf, x: -leaf.x, rotation: -leaf.rotation, isMirrored: true }
  ]);
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke d={STEMS_PATH} stroke={ramp.dark} strokeWidth={3} />
      <LaurelLeaves
        nodes={leaves}
        offset={{ x: 0, y: 0 }}
        color={ramp.light}
        shadeColor={ramp.dark}
        veinColor={ramp.base}
      />
      <Path d={SPARKLE_PATH} transform="scale(3.2)" fill={ramp.base} />
    </G>
  );
}
