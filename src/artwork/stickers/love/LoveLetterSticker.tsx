import type { ReactNode } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import type { StickerArtProps } from "../../../types/artwork";
import { RoundStroke } from "../../motifs/RoundStroke";
import { buildRadialPath } from "../../paths/repeatPath";
import { buildCirclePath, HEART_PATH } from "../../paths/shapes";

const OPEN_FLAP_PATH = "M-80-14L-6-74Q0-78 6-74L80-14V70H-80Z";
const TEXT_LINES_PATH = "M-38-16H38M-26-2H26";
const SIDE_FLAPS_PATH = "M-80-14L0 36L80-14V76Q80 84 72 84H-72Q-80 84-80 76Z";
const BOTTOM_FLAP_PATH = "M-78 81L-8 24Q0 18 8 24L78 81Q76 84 72 84H-72Q-76 84-78 81Z";

export function LoveLetterSticker({ colors }: StickerArtProps): ReactNode {
  const sealLobePath = buildCirclePath(0, 12, 9);
  return (
    <G transform="rotate(-8)">
      <Path d={OPEN_FLAP_PATH} fill={colors.red.dark} />
      <Rect
        x={-60}
        y={-84}
        width={120}
        height={140}
        rx={6}
        fill={colors.white}
        stroke={colors.amber.light}
        strokeWidth={3}
      />
      <Path d={HEART_PATH} fill={colors.red.base} transform="translate(0 -50) scale(2.3)" />
      <RoundStroke d={TEXT_LINES_PATH} stroke={colors.amber.dark} strokeWidth={4} />
      <Path d={SIDE_FLAPS_PATH} fill={colors.red.base} />
      <Path d={BOTTOM_FLAP_PATH} fill={colors.red.light} />
      <Path
        d={buildRadialPath(sealLobePath, 9)}
        fill={colors.amber.base}
        transform="translate(0 40)"
      />
      <Circle cy={40} r={14} fill={colors.amber.dark} />
      <Path d={HEART_PATH} fill={colors.amber.pale} transform="translate(0 41) scale(0.9)" />
    </G>
  );
}
