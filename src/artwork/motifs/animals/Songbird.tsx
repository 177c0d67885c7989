import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type SongbirdProps = {
  placement: Placement;
  ramp: ColorRamp;
  colors: ArtColors;
  /** Extends the wing forward, with its tip at (106, -82). */
  isReaching?: boolean;
  hasScarf?: boolean;
};

const LEGS_PATH = "M-8-24L-10 0M-19 0H3M18-24V0M10 0H32";
const TAIL_PATH =
  "M-56-44C-86-50-116-68-130-88C-131-95-124-98-117-95C-124-104-116-113-107-107C-108-117-97-120-92-112C-82-96-68-86-48-82Z";
const TAIL_LINES_PATH = "M-76-66L-113-92M-72-76L-103-103";
const BODY_PATH =
  "M20-178C48-178 64-158 64-134C64-122 72-108 72-86C72-46 42-20 0-20C-40-20-68-42-78-82C-52-84-32-98-28-132C-25-156-14-172 4-177C-2-182-4-188-2-192C4-190 10-186 13-181C12-188 14-193 18-195C21-190 21-184 20-178Z";
const BREAST_PATH =
  "M64-134C64-122 72-108 72-86C72-46 42-20 0-20C-18-20-34-25-46-33C-10-40 8-64 6-98C4-122 12-156 38-158C54-158 64-148 64-134Z";
const BELLY_SHADE_PATH = "M72-86C72-46 42-20 0-20C-18-20-34-25-46-33L-36-36C14-22 62-44 72-86Z";
const SPECKLES_PATH =
  "M32-84q4 6 8 0M50-88q4 6 8 0M24-66q4 6 8 0M42-69q4 6 8 0M28-50q4 6 8 0M11-50q4 6 8 0";
const BEAK_PATH = "M61-145Q74-143 83-135Q73-130 62-130Q58-138 61-145Z";
const FOLDED_WING = {
  outline:
    "M2-104C16-80 2-48-30-44C-42-43-54-46-60-52C-70-52-77-57-78-63C-86-65-92-70-92-76C-66-76-50-86-38-102C-28-116-6-118 2-104Z",
  feathers: "M-20-84Q-40-64-70-65M-14-70Q-30-54-54-54"
};
const REACHING_WING = {
  outline:
    "M-26-100C-36-74-12-48 26-47C42-47 56-50 62-56C76-55 86-61 88-67C100-69 108-77 106-86C70-82 40-90 18-105C2-116-20-116-26-100Z",
  feathers: "M10-86Q42-68 82-70M4-72Q26-57 56-58"
};
const SCARF_PATH =
  "M-30-128C-4-112 36-108 66-120Q72-112 70-102C36-88-8-92-36-110ZM28-102L48-102L54-56Q44-50 32-54Z";
const SCARF_STRIPES_PATH =
  "M-14-117L-18-104M6-111L4-98M28-110V-98M50-112L52-99M34-80L48-82M35-66L50-68";

/** A plump bird with a closed eye, facing right. It is 215 wide and 195 tall and stands on the origin. */
export function Songbird({
  placement,
  ramp,
  colors,
  isReaching,
  hasScarf
}: SongbirdProps): ReactNode {
  const { gold, white } = colors;
  const wing = isReaching ? REACHING_WING : FOLDED_WING;
  return (
    <G transform={formatTransform(placement)}>
      <RoundStroke d={LEGS_PATH} stroke={gold.deep} strokeWidth={4.5} />
      <Path d={TAIL_PATH} fill={ramp.dark} />
      <RoundStroke d={TAIL_LINES_PATH} stroke={ramp.light} strokeWidth={2.2} />
      <Path d={BODY_PATH} fill={mixColors(ramp.base, ramp.light, 0.2)} />
      <Path d={BREAST_PATH} fill={mixColors(white, gold.pale, 0.25)} />
      <Path d={BELLY_SHADE_PATH} fill={gold.pale} />
      <RoundStroke d={SPECKLES_PATH} stroke={gold.light} strokeWidth={2.2} />
      <Path d={wing.outline} fill={ramp.dark} />
      <RoundStroke d={wing.feathers} stroke={ramp.light} strokeWidth={2.2} />
      <Path d={BEAK_PATH} fill={gold.dark} />
      <Circle cx={27} cy={-124} r={9} fill={colors.red.light} />
      <RoundStroke d="M32-141Q40-132 49-141" stroke={colors.black} strokeWidth={3.2} />
      {hasScarf && (
        <>
          <Path d={SCARF_PATH} fill={gold.base} />
          <RoundStroke d={SCARF_STRIPES_PATH} stroke={gold.pale} strokeWidth={4} />
        </>
      )}
    </G>
  );
}
