import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import { CARD_WIDTH } from "../../../services/layout/cardDimensions";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { createLinearPlacements, formatTransform, ORIGIN } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type TableSkirtProps = { top: number; ramp: ColorRamp; colors: ArtColors };

const SKIRT_HEIGHT = 160;
const REPEAT_COUNT = 14;
const PLEAT_PATH = "M30 0H42L48 160H24Z";
const SCALLOP_PATH =
  "M-36 0H36V10Q38 22 28 25Q26 36 15 35Q9 45 0 40Q-9 45-15 35Q-26 36-28 25Q-38 22-36 10Z";
const EYELETS_PATH =
  "M0 12Q-8 28 0 32Q8 28 0 12ZM-5 11Q-21 16-19 24Q-10 26-5 11ZM5 11Q21 16 19 24Q10 26 5 11Z";
const EMBROIDERY_PATH =
  "M0 80Q-16 78-17 64Q-3 66 0 80Q3 66 17 64Q16 78 0 80ZM0 68Q-9 58 0 50Q9 58 0 68ZM0 100l-5 7 5 7 5-7Z";

/** The pleated, lace-trimmed front of a tablecloth. It spans the card and hangs 160 from `top`. */
export function TableSkirt({ top, ramp, colors }: TableSkirtProps): ReactNode {
  const step = { x: CARD_WIDTH / REPEAT_COUNT, y: 0 };
  const repeats = createLinearPlacements(REPEAT_COUNT + 1, ORIGIN, step);
  const lacePath = repeatPath(SCALLOP_PATH, repeats);
  return (
    <G transform={formatTransform({ x: 0, y: top })}>
      <Rect width={CARD_WIDTH} height={SKIRT_HEIGHT} fill={ramp.base} />
      <Path d={repeatPath(PLEAT_PATH, repeats)} fill={ramp.dark} />
      <Path d={repeatPath(EMBROIDERY_PATH, repeats)} fill={ramp.pale} />
      <Path d={lacePath} transform="translate(0 5)" fill={ramp.deep} />
      <Path d={lacePath} fill={colors.white} />
      <Path d={repeatPath(EYELETS_PATH, repeats)} fill={ramp.base} />
      <Path d={`M0 1H${CARD_WIDTH}`} stroke={ramp.light} strokeWidth={5} />
    </G>
  );
}
