import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { Size } from "../../types/geometry";
import { buildInsetOutlinePath } from "../paths/borderGeometry";

type FrameMatProps = { cardSize: Size; thickness: number; color: string };

/** Extends past the card's edge, so that antialiasing leaves no line of the design there. */
const BLEED = 4;

/** A solid band along the card's edge. It covers the design, so a frame stays legible over any. */
export function FrameMat({ cardSize, thickness, color }: FrameMatProps): ReactNode {
  return (
    <Path
      d={buildInsetOutlinePath(cardSize, -BLEED) + buildInsetOutlinePath(cardSize, thickness)}
      fill={color}
      fillRule="evenodd"
    />
  );
}
