import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";

import { colors } from "../../../theme/theme";
import type { Alignment } from "../../../types/card";

const LINE_PATHS: Record<Alignment, string> = {
  left: "M2 5h16M2 10h9M2 15h13",
  center: "M2 5h16M5.5 10h9M3.5 15h13",
  right: "M2 5h16M9 10h9M5 15h13"
};

export function AlignmentIcon({ alignment }: { alignment: Alignment }): ReactNode {
  return (
    <Svg width={20} height={20} viewBox="0 0 20 20">
      <Path
        d={LINE_PATHS[alignment]}
        stroke={colors.textPrimary}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
