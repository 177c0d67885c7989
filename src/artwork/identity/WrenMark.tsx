import type { ReactNode } from "react";
import { Svg } from "react-native-svg";

import { Wren } from "./parts/Wren";
import { ORIGIN } from "../paths/placement";

export const WREN_MARK_VIEW_BOX = "-95 -98 200 200";

export function WrenMark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={WREN_MARK_VIEW_BOX}>
      <Wren placement={ORIGIN} />
    </Svg>
  );
}
