import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Svg } from "react-native-svg";

import type { Size } from "../../types/geometry";

/** Covers its parent with an `Svg` whose coordinates are card units. */
export function CardSvg({ cardSize, children }: PropsWithChildren<{ cardSize: Size }>): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${cardSize.width} ${cardSize.height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
