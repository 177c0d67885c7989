import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { FrameMat } from "./FrameMat";
import type { FrameArtProps } from "../../types/artwork";
import { RoundStroke } from "../motifs/RoundStroke";
import { buildInsetOutlinePath, createCornerPlacements } from "../paths/borderGeometry";
import { repeatPath } from "../paths/repeatPath";

const STEPPED_CORNER_PATH = "M0 0H210V55H160V62H112V74H74V112H62V160H55V210H0Z";
const STEPS_PATH = "M210 48V55H160V62H112V74H74V112H62V160H55V210H48";
const CORNER_RULES_PATH = "M104 26H300M100 37H250M94 48H160M26 104V300M37 100V250M48 94V160";
const LONG_RAYS_PATH = "M20 20L96 21L88 34ZM20 20L70 57L70 70L57 70ZM20 20L34 88L21 96Z";
const SHORT_RAYS_PATH = "M20 20L80 36L81 46L72 52ZM20 20L52 72L46 81L36 80Z";
const FAN_HUB_PATH = "M18 18H42A24 24 0 0 1 18 42Z";
const DIAMOND_PATH = "M0-13L24 0L0 13L-24 0Z";
const DIAMOND_WINGS_PATH = "M20-10L130 0L20 10L38 0ZM-20-10L-130 0L-20 10L-38 0Z";

/** Stepped gold rules, with a fan in each corner and a diamond at the middle of each side. */
export function ArtDecoFrame({ colors, ...cardSize }: FrameArtProps): ReactNode {
  const { width, height } = cardSize;
  const corners = createCornerPlacements(cardSize);
  const midpoints = [
    { x: width / 2, y: 31 },
    { x: width - 31, y: height / 2, rotation: 90 },
    { x: width / 2, y: height - 31 },
    { x: 31, y: height / 2, rotation: 90 }
  ];
  return (
    <>
      <FrameMat cardSize={cardSize} thickness={48} color={colors.black} />
      <RoundStroke
        d={buildInsetOutlinePath(cardSize, 48)}
        stroke={colors.gold.base}
        strokeWidth={4}
      />
      <Path d={repeatPath(STEPPED_CORNER_PATH, corners)} fill={colors.black} />
      <G fill="none" stroke={colors.gold.base}>
        <Path d={buildInsetOutlinePath(cardSize, 14)} strokeWidth={4} />
        <Path d={repeatPath(STEPS_PATH, corners)} strokeWidth={4} />
        <Path d={repeatPath(CORNER_RULES_PATH, corners)} strokeWidth={2.5} />
      </G>
      <Path d={repeatPath(LONG_RAYS_PATH, corners)} fill={colors.gold.base} />
      <Path d={repeatPath(SHORT_RAYS_PATH, corners)} fill={colors.gold.pale} />
      <Path
        d={repeatPath(FAN_HUB_PATH, corners)}
        fill={colors.gold.base}
        stroke={colors.black}
        strokeWidth={3}
      />
      <Path d={repeatPath(DIAMOND_PATH, midpoints)} fill={colors.gold.pale} />
      <Path d={repeatPath(DIAMOND_WINGS_PATH, midpoints)} fill={colors.gold.base} />
    </>
  );
}
