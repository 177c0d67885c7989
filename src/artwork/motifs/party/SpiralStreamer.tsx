import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ColorRamp } from "../../../types/artwork";
import type { Point } from "../../../types/geometry";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildPolygonPath } from "../../paths/polygonPath";

type SpiralStreamerProps = { placement: Placement; ramp: ColorRamp; length: number };

const HALF_TURN_HEIGHT = 40;
const COIL_RADIUS = 22;
const RIBBON_WIDTH = 27;
const SAMPLES_PER_HALF_TURN = 12;

/** Returns the point of the ribbon's upper edge after `halfTurns` half turns of a swaying helix. */
function getEdgePoint(halfTurns: number): Point {
  const angle = Math.PI * halfTurns;
  return {
    x: COIL_RADIUS * Math.cos(angle) + 14 * Math.sin(angle / 6),
    y: HALF_TURN_HEIGHT * halfTurns + 10 * Math.sin(angle)
  };
}

function buildHalfTurnPath(halfTurnIndex: number, width: number): string {
  const upperEdge = Array.from({ length: SAMPLES_PER_HALF_TURN + 1 }, (_, index) =>
    getEdgePoint(halfTurnIndex + index / SAMPLES_PER_HALF_TURN)
  );
  const lowerEdge = upperEdge.map(({ x, y }) => ({ x, y: y + width })).reverse();
  return buildPolygonPath([...upperEdge, ...lowerEdge]);
}

/** A coiled paper ribbon, 72 wide, that hangs from the origin down to at most `length`. */
export function SpiralStreamer({ placement, ramp, length }: SpiralStreamerProps): ReactNode {
  const halfTurnCount = Math.floor((length - RIBBON_WIDTH) / HALF_TURN_HEIGHT);
  const indexes = Array.from({ length: halfTurnCount }, (_, index) => index);
  const frontIndexes = indexes.filter((index) => index % 2 === 0);
  const backIndexes = indexes.filter((index) => index % 2 === 1);
  const buildFacePath = (faceIndexes: number[], width: number): string =>
    faceIndexes.map((index) => buildHalfTurnPath(index, width)).join("");
  return (
    <G transform={formatTransform(placement)}>
      <Path d={buildFacePath(backIndexes, RIBBON_WIDTH)} fill={ramp.deep} />
      <Path d={buildFacePath(frontIndexes, RIBBON_WIDTH)} fill={ramp.base} />
      <Path d={buildFacePath(frontIndexes, RIBBON_WIDTH / 4)} fill={ramp.light} />
    </G>
  );
}
