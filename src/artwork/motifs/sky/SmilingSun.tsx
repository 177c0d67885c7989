import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { SunRays } from "./SunRays";
import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, ORIGIN, type Placement } from "../../paths/placement";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type SmilingSunProps = { placement: Placement; colors: ArtColors };

const LIT_SIDE_PATH =
  "M-95-8C-92-58-52-95-2-95C48-95 84-56 84-10C84 44 42 86-10 86C-60 86-98 42-95-8Z";
const SHINE_PATH = "M-78-30Q-69-55-48-69M-37-75L-31-78";
const EYES_AND_MOUTH_PATH = "M-48-15Q-35-33-22-15M22-15Q35-33 48-15M-22 14C-14 34 14 34 22 14";
const NOSE_AND_BROWS_PATH = "M-6 1Q0 6 6 1M-46-41Q-37-47-28-44M28-44Q37-47 46-41";
const FRECKLES_PATH = "M-59 6h.1M-50 4h.1M-53 13h.1M59 6h.1M50 4h.1M53 13h.1";

/** A smiling sun centered on the origin. Its disc has radius 100 and its rays reach radius 146. */
export function SmilingSun({ placement, colors }: SmilingSunProps): ReactNode {
  const { amber } = colors;
  return (
    <G transform={formatTransform(placement)}>
      <SunRays placement={ORIGIN} colors={colors} />
      <Circle r={100} fill={amber.base} stroke={amber.pale} strokeWidth={3} />
      <Path d={LIT_SIDE_PATH} fill={mixColors(amber.base, amber.light, 0.55)} />
      <RoundStroke d={SHINE_PATH} stroke={amber.pale} strokeWidth={5} />
      <Path
        d={buildCirclePath(-54, 8, 15) + buildCirclePath(54, 8, 15)}
        fill={colors.isDark ? colors.red.dark : mixColors(colors.red.base, colors.red.light, 0.5)}
        fillOpacity={0.85}
      />
      <RoundStroke d={FRECKLES_PATH} stroke={amber.pale} strokeWidth={2.6} />
      <RoundStroke
        d={NOSE_AND_BROWS_PATH}
        stroke={mixColors(amber.dark, colors.red.deep, 0.3)}
        strokeWidth={3}
      />
      <RoundStroke d={EYES_AND_MOUTH_PATH} stroke={colors.black} strokeWidth={4.6} />
    </G>
  );
}
