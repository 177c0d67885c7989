import type { ReactNode } from "react";

import { AnimalGroup, type ArrangedAnimal } from "./AnimalGroup";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { DottedPhotoBorder } from "../../motifs/ornaments/DottedPhotoBorder";
import { Gift } from "../../motifs/party/Gift";

const FOREGROUND_ANIMALS: readonly ArrangedAnimal[] = [
  { species: "fox", x: 250, elevation: 0.19, scale: 0.68 },
  { species: "cat", x: 748, elevation: 0.19, scale: 0.68 }
];

/** The distance from the bottom of the photo to the gift's lid. */
const GIFT_OFFSET = 12;
/** How far the gift extends below the card's bottom edge. */
const GIFT_BLEED = 10;

/** Frames the photo, which rests on a gift between two animals. */
export function PartyAnimalsPhotoOverlay({
  colors,
  layout,
  photoSlot
}: PhotoOverlayProps): ReactNode {
  const giftBottom = Math.round(layout.height) + GIFT_BLEED;
  const giftTop = Math.round(photoSlot.rect.y + photoSlot.rect.height) + GIFT_OFFSET;
  return (
    <>
      <DottedPhotoBorder photoSlot={photoSlot} ramp={colors.foliage} colors={colors} />
      <Gift
        placement={{ x: layout.width / 2, y: giftBottom }}
        size={{ width: 156, height: giftBottom - giftTop }}
        ramp={colors.gold}
        ribbonRamp={colors.petal}
        pattern="sparkles"
      />
      <AnimalGroup animals={FOREGROUND_ANIMALS} colors={colors} layout={layout} />
    </>
  );
}
