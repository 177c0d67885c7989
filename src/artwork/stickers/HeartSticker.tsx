import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { StickerArtProps } from "../../types/artwork";
import { HEART_PATH } from "../paths/shapes";

export function HeartSticker({ colors }: StickerArtProps): ReactNode {
  return <Path d={HEART_PATH} transform="scale(9)" fill={colors.petal.base} />;
}
