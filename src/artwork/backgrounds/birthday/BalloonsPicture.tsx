import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { Balloon } from "../../motifs/party/Balloon";
import { RoundStroke } from "../../motifs/RoundStroke";

const CLOUDS_PATH =
  "M-200 200V120C-170 98-130 112-122 144C-92 130-62 146-56 170C-26 152 14 158 26 176C36 142 76 132 102 146C110 106 166 92 200 116V200Z";
const STRINGS_PATH = "M-69 82Q-50 140-18 198M-10 14Q-24 100-14 198M49 92Q30 146-10 198";

/** Three balloons above clouds, which fill the picture of an `InstantPrint`. */
export function BalloonsPicture({ colors }: { colors: ArtColors }): ReactNode {
  return (
    <>
      <Path d={CLOUDS_PATH} fill={colors.white} fillOpacity={0.55} />
      <RoundStroke d={STRINGS_PATH} stroke={colors.petal.deep} strokeWidth={3} />
      <Balloon
        placement={{ x: -10, y: -88, scale: 0.76 }}
        ramp={colors.gold}
        colors={colors}
        pattern="stripes"
      />
      <Balloon
        placement={{ x: -92, y: -10, scale: 0.7, rotation: -14 }}
        ramp={colors.foliage}
        colors={colors}
      />
      <Balloon
        placement={{ x: 72, y: 0, scale: 0.7, rotation: 14 }}
        ramp={colors.petal}
        colors={colors}
        pattern="dots"
      />
    </>
  );
}
