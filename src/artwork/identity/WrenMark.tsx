import type { ReactNode } from "react";
import { Svg } from "react-native-svg";

import { Wren } from "./parts/Wren";

export function WrenMark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-96 -100 200 200">
      <Wren placement={{ x: 0, y: 0 }} />
    </Svg>
  );
}
