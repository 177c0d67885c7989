import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { SleepingFace } from "./SleepingFace";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildRadialPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";

type SleepingMoonProps = { placement: Placement; capRamp: ColorRamp; colors: ArtColors };

const CRESCENT_PATH = "M-50-86.6A100 100 0 1 0 95 31.2A78 78 0 0 1-17.2-77.2Z";
const SHADE_PATH = "M-86.6-50A100 100 0 1 0 95 31.2C72 76 28 94-14 88C-76 78-108 12-86.6-50Z";
const HIGHLIGHT_PATH = "M-37-43A78 78 0 0 0 95 31.2C70 62 26 68-6 50C-38 32-52-8-37-43Z";
const STITCH_PATH = "M-83-46A95 95 0 0 0 78 54";
const CRATERS: readonly Placement[] = [
  { x: -76, y: -26, scale: 5.5 },
  { x: -62, y: -34, scale: 2.6 },
  { x: -60, y: -18, scale: 1.8 },
  { x: -12, y: 72, scale: 6.5 },
  { x: 6, y: 78, scale: 3 },
  { x: 22, y: 72, scale: 4.2 },
  { x: 42, y: 70, scale: 2 },
  { x: -30, y: 70, scale: 2.2 }
];
const CAP_PATH = "M-83-62C-76-84-62-102-42-113C-24-123 2-122 3-104C4-90-24-78-33-46Z";
const CAP_STRIPES_PATH =
  "M-77-77Q-48-78-27-62L-23-68Q-44-85-73-84ZM-66-94Q-38-95-16-77L-11-83Q-32-102-59-101ZM-49-109Q-22-109-3-92L1-98Q-16-115-39-114.5Z";
const CAP_TAIL_PATH =
  "M0-113C-10-128-44-130-70-116C-90-105-103-88-107-70C-94-86-78-96-60-100C-44-112-20-120 0-113Z";
const CAP_BAND_PATH = "M-86-69Q-54-70-29-51C-24-46-29-36-36-39Q-58-54-87-54C-95-55-94-68-86-69Z";
const CAP_RIBS_PATH =
  "M-83-66L-84-57M-75-65L-77-56M-67-64L-69-55M-59-62L-62-53M-51-59L-55-51M-44-56L-48-48M-36-52L-41-45";

/** A crescent of radius 100 about the origin, open to the upper right. Its cap reaches y = -126. */
export function SleepingMoon({ placement, capRamp, colors }: SleepingMoonProps): ReactNode {
  const { amber, white } = colors;
  const pompomPath = buildRadialPath(buildCirclePath(0, -5, 5.5), 7);
  return (
    <G transform={formatTransform(placement)}>
      <Path d={CRESCENT_PATH} fill={amber.pale} />
      <Path d={SHADE_PATH} fill={mixColors(amber.base, amber.light, 0.7)} />
      <Path d={HIGHLIGHT_PATH} fill={mixColors(amber.pale, white, 0.6)} />
      <Path
        d={repeatPath(buildCirclePath(0, 0, 1), CRATERS)}
        fill={amber.base}
        fillOpacity={0.35}
      />
      <Path d={STITCH_PATH} fill="none" stroke={white} strokeWidth={0.9} strokeDasharray="3.5 3" />
      <SleepingFace
        placement={{ x: -57, y: 27, scale: 0.47, rotation: -16 }}
        lineColor={colors.black}
        cheekColor={colors.red.light}
      />
      <Path d={CAP_PATH} fill={capRamp.base} />
      <Path d={CAP_STRIPES_PATH} fill={capRamp.pale} />
      <Path d={CAP_TAIL_PATH} fill={capRamp.dark} />
      <Path d={CAP_BAND_PATH + repeatPath(pompomPath, [{ x: -108, y: -66 }])} fill={white} />
      <Path d={CAP_RIBS_PATH} stroke={capRamp.pale} strokeWidth={1.6} strokeLinecap="round" />
    </G>
  );
}
