import { memoize } from "es-toolkit/function";
import svgpath from "svgpath";

import type { Point } from "../../types/geometry";

type Arc = {
  radiusX: number;
  radiusY: number;
  rotation: number;
  largeArcFlag: number;
  sweepFlag: number;
};

/** An absolute SVG path command. Only "A" has `arc`, and "H" and "V" do not occur. */
export type PathSegment = { command: string; points: Point[]; arc?: Arc };

function convertToPoints([x, y, ...remainingCoordinates]: number[]): Point[] {
  return x === undefined || y === undefined
    ? []
    : [{ x, y }, ...convertToPoints(remainingCoordinates)];
}

/** Returns the segments of `pathData`. The cache is bounded, because the artwork is a fixed set. */
export const parsePath = memoize((pathData: string): readonly PathSegment[] => {
  const segments: PathSegment[] = [];
  svgpath(pathData)
    .abs()
    .iterate((segment, _index, startX, startY) => {
      if (segment[0] === "H") {
        segments.push({ command: "L", points: [{ x: segment[1], y: startY }] });
      } else if (segment[0] === "V") {
        segments.push({ command: "L", points: [{ x: startX, y: segment[1] }] });
      } else if (segment[0] === "A") {
        const [command, radiusX, radiusY, rotation, largeArcFlag, sweepFlag, x, y] = segment;
        const arc = { radiusX, radiusY, rotation, largeArcFlag, sweepFlag };
        segments.push({ command, points: [{ x, y }], arc });
      } else {
        const [command, ...coordinates] = segment;
        segments.push({ command, points: convertToPoints(coordinates) });
      }
    });
  return segments;
});
