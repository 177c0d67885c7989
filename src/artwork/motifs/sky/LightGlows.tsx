import { useId, type ReactNode } from "react";
import { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import type { Point } from "../../../types/geometry";

type LightGlowsProps = { centers: readonly Point[]; radius: number; color: string };

/** One halo per center that fades from `color` to transparent at `radius`. */
export function LightGlows({ centers, radius, color }: LightGlowsProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.7} />
          <Stop offset={0.45} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {centers.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
      ))}
    </>
  );
}
