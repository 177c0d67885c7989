import { colord } from "colord";
import type { ReactNode } from "react";
import { G, Rect } from "react-native-svg";

import { getMobilePlacement, MOON_PLACEMENT } from "./moonMobileGeometry";
import type { ArtColors, BackdropProps, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createLightRamp } from "../../derivedRamps";
import { SleepingBunny } from "../../motifs/animals/SleepingBunny";
import { NurseryMobile } from "../../motifs/home/NurseryMobile";
import { CloudBank } from "../../motifs/sky/CloudBank";
import { SleepingMoon } from "../../motifs/sky/SleepingMoon";
import { StarField } from "../../motifs/sky/StarField";
import { getContentRects, getTextEdges } from "../../paths/layoutBounds";
import { formatTransform, type Placement } from "../../paths/placement";

/** Relative to the mobile. */
const BUNNY_PLACEMENT: Placement = { x: 77, y: 335, scale: 1.04 };

/** From the center of the card, in card units. */
const OUTER_STRING_OFFSET = 394;

/** Gives the sky the cooler of two ramps: a red sky with a green cap reads as Christmas. */
function selectRamps({ isDark, primary, secondary }: ArtColors): {
  skyRamp: ColorRamp;
  fabricRamp: ColorRamp;
} {
  if (isDark) {
    return { skyRamp: secondary, fabricRamp: secondary };
  }
  const isPrimaryCooler = colord(primary.base).toRgb().r < colord(secondary.base).toRgb().r;
  return isPrimaryCooler
    ? { skyRamp: primary, fabricRamp: secondary }
    : { skyRamp: secondary, fabricRamp: createLightRamp(primary) };
}

export function MoonMobileBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { isDark } = colors;
  const { skyRamp, fabricRamp } = selectRamps(colors);
  const { width, height } = layout;
  const textTop = getTextEdges(layout).top;
  const placement = getMobilePlacement(layout);
  const skyColor = isDark ? colors.black : skyRamp.dark;
  return (
    <>
      <Rect width={width} height={textTop} fill={skyColor} />
      <StarField
        area={{ x: 0, y: 0, width, height: textTop }}
        dotColor={mixColors(skyColor, colors.white, 0.45)}
        sparkleColor={mixColors(skyColor, colors.white, 0.28)}
      />
      <CloudBank
        placement={{ x: width / 2 + 40, y: textTop - 114, scale: 1.12 }}
        color={isDark ? colors.background : mixColors(skyRamp.base, skyRamp.light, 0.2)}
      />
      <CloudBank
        placement={{ x: width / 2, y: textTop - 72, scale: 1.2, isMirrored: true }}
        color={isDark ? skyRamp.faint : mixColors(skyRamp.light, skyRamp.pale, 0.5)}
      />
      <CloudBank placement={{ x: width / 2, y: textTop - 38 }} color={colors.backgroundTint} />
      <CloudBank
        placement={{ x: width / 2, y: height - 30, isMirrored: true }}
        color={colors.background}
      />
      <StarField
        area={{ x: 0, y: textTop, width, height: height - textTop }}
        excludedRects={getContentRects(layout, 15)}
        dotColor={fabricRamp.base}
        sparkleColor={colors.amber.light}
      />
      <NurseryMobile
        ramp={fabricRamp}
        placement={placement}
        halfSpan={OUTER_STRING_OFFSET / placement.scale}
        colors={colors}
      />
      <G transform={formatTransform(placement)}>
        {!layout.photoSlot && (
          <SleepingBunny placement={BUNNY_PLACEMENT} blanketRamp={fabricRamp} colors={colors} />
        )}
        <SleepingMoon placement={MOON_PLACEMENT} capRamp={fabricRamp} colors={colors} />
      </G>
    </>
  );
}
