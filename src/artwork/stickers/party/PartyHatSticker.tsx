import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { Confetti } from "../../motifs/party/Confetti";
import { PartyHat } from "../../motifs/party/PartyHat";

const CONFETTI_PLACEMENTS = [
  { x: -62, y: -62, rotation: 20 },
  { x: -76, y: -14, rotation: 70 },
  { x: 66, y: -26, rotation: -30 },
  { x: 76, y: 22, rotation: 40 },
  { x: -30, y: -78, scale: 0.9, rotation: 110 },
  { x: 72, y: -72, scale: 0.9, rotation: 10 },
  { x: 80, y: 66, scale: 0.9, rotation: 80 },
  { x: -46, y: -26, scale: 0.8 }
];

export function PartyHatSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <Confetti placements={CONFETTI_PLACEMENTS} colors={colors} />
      <PartyHat
        placement={{ x: -12, y: 68, scale: 1.04, rotation: 11 }}
        ramp={colors.petal}
        trimRamp={colors.gold}
        colors={colors}
        pattern="stripes"
      />
    </>
  );
}
