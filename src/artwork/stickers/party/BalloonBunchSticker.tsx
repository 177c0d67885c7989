import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { Balloon } from "../../motifs/party/Balloon";
import { RoundStroke } from "../../motifs/RoundStroke";

const STRINGS_PATH =
  "M-33 25Q-16 54 0 70Q8 80 22 94M33 25Q16 54 0 70Q-8 80-20 94M0 20V70Q-4 84 2 96";

export function BalloonBunchSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <RoundStroke d={STRINGS_PATH} stroke={colors.gold.dark} strokeWidth={2.5} />
      <Balloon
        placement={{ x: -53, y: -30, scale: 0.42, rotation: -20 }}
        ramp={colors.foliage}
        colors={colors}
        pattern="stripes"
      />
      <Balloon
        placement={{ x: 53, y: -30, scale: 0.42, rotation: 20 }}
        ramp={colors.gold}
        colors={colors}
        pattern="sparkles"
      />
      <Balloon
        placement={{ x: 0, y: -43, scale: 0.47 }}
        ramp={colors.petal}
        colors={colors}
        pattern="hearts"
      />
    </>
  );
}
