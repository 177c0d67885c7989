import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../types/artwork";
import { SPARKLE_PATH } from "../paths/shapes";

export function SparkleSticker({ colors }: StickerArtProps): ReactNode {
  return <Path d={SPARKLE_PATH} transform="scale(9)" fill={colors.gold.base} />;
}
