import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { colors } from "../../theme/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: keyof typeof colors };

export function Icon({ name, size = 22, color = "textPrimary" }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
