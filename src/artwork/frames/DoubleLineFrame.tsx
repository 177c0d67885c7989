import type { ReactNode } from "react";
import { G, Rect } from "react-native-svg";

import type { FrameArtProps } from "../../types/artwork";

export function DoubleLineFrame({ width, height, colors }: FrameArtProps): ReactNode {
  return (
    <G fill="none" stroke={colors.gold.base}>
      <Rect x={26} y={26} width={width - 52} height={height - 52} strokeWidth={7} />
      <Rect x={42} y={42} width={width - 84} height={height - 84} strokeWidth={2} />
    </G>
  );
}
