import type { ReactNode } from "react";

import type { StickerArtProps } from "../../../types/artwork";
import { MirrorBall } from "../../motifs/party/MirrorBall";
import { RoundStroke } from "../../motifs/RoundStroke";
import { Glints } from "../../motifs/sky/Glints";

const CORD_PATH = "M0-96V-70";

const GLINT_PLACEMENTS = [
  { x: -68, y: -54, scale: 0.54 },
  { x: 70, y: 66, scale: 0.5 },
  { x: 74, y: -62, scale: 0.32 }
];

export function MirrorBallSticker({ colors }: StickerArtProps): ReactNode {
  return (
    <>
      <RoundStroke d={CORD_PATH} stroke={colors.gold.dark} strokeWidth={4} />
      <MirrorBall
        placement={{ x: 0, y: 14, scale: 0.79 }}
        ramp={colors.gold}
        reflectionRamp={colors.petal}
        colors={colors}
        rowCount={9}
      />
      <Glints placements={GLINT_PLACEMENTS} color={colors.petal.base} />
    </>
  );
}
