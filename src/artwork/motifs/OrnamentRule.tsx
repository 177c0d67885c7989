import { memo, type ReactNode } from "react";
import { Path, Svg } from "react-native-svg";

import { SPARKLE_PATH } from "../paths/shapes";

/** A hairline with a sparkle at its center. Fills a parent whose aspect ratio is 10:1. */
export const OrnamentRule = memo(function OrnamentRule({ color }: { color: string }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="-100 -10 200 20">
      <Path d="M-100 0H-20M20 0H100" stroke={color} strokeWidth={1.5} />
      <Path d={SPARKLE_PATH} fill={color} />
    </Svg>
  );
});
