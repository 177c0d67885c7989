import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import type { Point } from "../../../types/geometry";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { Bow } from "../ornaments/Bow";

type MobileHangerProps = {
  halfWidth: number;
  /** The lower end of each string. */
  stringEnds: readonly Point[];
  /** The center of each group of three beads. */
  beads: readonly Point[];
  ramp: ColorRamp;
  colors: ArtColors;
};

const BAR_DROP = 76;
const KNOT_PATH = "M-3-8V8M3-8V8";

/** An arched bar with its apex at the origin, and the strings that hang from it. */
export function MobileHanger({
  halfWidth,
  stringEnds,
  beads,
  ramp,
  colors
}: MobileHangerProps): ReactNode {
  const { amber, white } = colors;
  const getBarPoint = (x: number): Point => ({ x, y: Math.round(BAR_DROP * (x / halfWidth) ** 2) });
  const barPath = `M${-halfWidth} ${BAR_DROP}Q0 ${-BAR_DROP} ${halfWidth} ${BAR_DROP}`;
  const stringsPath = stringEnds.map(({ x, y }) => `M${x} ${getBarPoint(x).y}V${y}`).join("");
  const knots = stringEnds.map(({ x }) => getBarPoint(x));
  const barEnds = [getBarPoint(-halfWidth), getBarPoint(halfWidth)];
  const smallBeadsPath = buildCirclePath(0, -16, 6.5) + buildCirclePath(0, 16, 6.5);
  return (
    <>
      <G fill="none" strokeLinecap="round">
        <Path d={`M0-300V0${stringsPath}`} stroke={white} strokeWidth={2.6} />
        <Path d={barPath} stroke={amber.base} strokeWidth={15} />
        <Path d={barPath} transform="translate(0 -3)" stroke={amber.light} strokeWidth={8} />
        <Path d={repeatPath(KNOT_PATH, knots)} stroke={white} strokeWidth={3} />
      </G>
      <Path d={repeatPath(buildCirclePath(0, 0, 15), barEnds)} fill={amber.light} />
      <Path d={repeatPath(smallBeadsPath, beads)} fill={ramp.light} />
      <Path d={repeatPath(buildCirclePath(0, 0, 10), beads)} fill={amber.base} />
      <Path d={repeatPath(buildCirclePath(-3, -4, 3), [...beads, ...barEnds])} fill={amber.pale} />
      <Bow placement={{ x: 0, y: 0, scale: 0.66 }} ramp={ramp} hasLongTails />
    </>
  );
}
