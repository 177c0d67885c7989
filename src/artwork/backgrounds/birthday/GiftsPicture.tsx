import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { Confetti } from "../../motifs/party/Confetti";
import { Gift } from "../../motifs/party/Gift";
import type { Placement } from "../../paths/placement";

const FLOOR_PATH = "M-200 140H200V200H-200Z";
const CONFETTI: readonly Placement[] = [
  { x: 160, y: -150, scale: 1.5, rotation: 30 },
  { x: 90, y: -170, scale: 1.5 },
  { x: 164, y: -60, scale: 1.6 },
  { x: 20, y: -172, scale: 1.8 },
  { x: 172, y: 10, scale: 1.3 },
  { x: -50, y: -160, scale: 1.6 },
  { x: -120, y: -30, scale: 1.8 },
  { x: -110, y: -110, scale: 1.5, rotation: -30 }
];

/** Two stacked gifts, which fill the picture of an `InstantPrint`. */
export function GiftsPicture({ colors }: { colors: ArtColors }): ReactNode {
  const { petal, gold, foliage } = colors;
  return (
    <>
      <Path d={FLOOR_PATH} fill={petal.dark} />
      <Confetti placements={CONFETTI} colors={colors} />
      <Gift
        placement={{ x: 14, y: 170, scale: 1.2 }}
        size={{ width: 196, height: 116 }}
        ramp={foliage}
        ribbonRamp={gold}
        pattern="chevrons"
        hasBow={false}
      />
      <Gift
        placement={{ x: 14, y: 31, scale: 1.2 }}
        size={{ width: 140, height: 98 }}
        ramp={gold}
        ribbonRamp={foliage}
        pattern="dots"
      />
    </>
  );
}
