import type { ReactNode } from "react";
import { G } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { Balloon } from "../../motifs/party/Balloon";
import { RoundStroke } from "../../motifs/RoundStroke";
import { ORIGIN } from "../../paths/placement";

const STRING_PATH = "M0 138C4 176-30 196-46 176C-56 160-32 154-34 176C-36 200-76 204-92 186";

export function BalloonSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <G transform="translate(6 -26) rotate(12) scale(0.63)">
      <RoundStroke d={STRING_PATH} stroke={colors.gold.dark} strokeWidth={6} />
      <Balloon placement={ORIGIN} ramp={colors.petal} colors={colors} pattern="dots" />
    </G>
  );
}
