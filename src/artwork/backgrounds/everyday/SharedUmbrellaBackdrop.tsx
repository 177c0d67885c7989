import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";

import { getBirdsPlacement, ShelteredBirds } from "./ShelteredBirds";
import { createCenteredRect } from "../../../services/geometry/rects";
import type { BackdropProps } from "../../../types/artwork";
import { createPastelRamp } from "../../derivedRamps";
import { RoundStroke } from "../../motifs/RoundStroke";
import { LightGlows } from "../../motifs/sky/LightGlows";
import { Raindrops } from "../../motifs/sky/Raindrops";
import { getTextEdges } from "../../paths/layoutBounds";
import { formatTransform, type Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { scatterPlacements } from "../../paths/scatter";

/** The lower edge of the cloud that holds the text. It stays below y = 0 between x = 80 and 920. */
const CLOUD_EDGE_PATH =
  "M-20-70C-10-46 10-36 34-38C30 34 120 70 178 14C214 74 316 72 352 12C410 66 520 66 580 12C620 60 700 58 736 10C790 84 930 60 946-24C976-14 1010-28 1020-56";
const CLOUD_BOTTOM_PATH = `${CLOUD_EDGE_PATH}V-200H-20Z`;
/** The upper edges are relative to the card's top. The rear one stays above the text slot. */
const REAR_CLOUD_TOP_PATH =
  "M-20 130C-14 76 50 44 104 66C140 0 270 0 310 56C390-50 630-50 700 50C750 14 820 24 850 68C910 46 976 84 976 140C996 136 1010 142 1020 150";
const FRONT_CLOUD_TOP_PATH =
  "M-20 240C-4 176 60 156 108 176C110 90 220 50 296 104C340 10 520-6 590 86C660 36 780 66 796 146C860 118 936 156 942 216C976 206 1004 220 1020 240";

const STREAK_PATH = "M0-20L2 17Q0 21-2 17Z";
const RAIN_ROTATION = 8;

/** With a photo, `SharedUmbrellaPhotoOverlay` draws the birds. */
export function SharedUmbrellaBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { width, height, photoSlot } = layout;
  const { isDark } = colors;
  const skyRamp = createPastelRamp(colors.foliage);
  const artTop = getTextEdges(layout).bottom;
  const birds = getBirdsPlacement(layout);
  const dryRect = createCenteredRect(birds, {
    width: 530 * birds.scale,
    height: 560 * birds.scale
  });
  const createRainPlacements = (spacing: number, seed: number): Placement[] => {
    const area = { x: 0, y: artTop + 50, width, height: height - artTop - 50 };
    return scatterPlacements({ area, spacing, seed, excludedRects: [dryRect] }).map((drop) => ({
      ...drop,
      rotation: RAIN_ROTATION
    }));
  };
  return (
    <>
      <Rect width={width} height={height} fill={isDark ? colors.black : skyRamp.base} />
      <Path
        d={CLOUD_BOTTOM_PATH}
        transform={formatTransform({
          x: 1.08 * width,
          y: artTop + 44,
          scale: 1.16,
          isMirrored: true
        })}
        fill={isDark ? colors.background : skyRamp.light}
      />
      <LightGlows
        centers={[{ x: birds.x, y: birds.y - 130 * birds.scale }]}
        radius={400 * birds.scale}
        color={isDark ? colors.petal.deep : colors.yellow.pale}
      />
      <Path
        d={repeatPath(STREAK_PATH, createRainPlacements(58, 3))}
        fill={colors.white}
        fillOpacity={isDark ? 0.3 : 0.6}
      />
      <Raindrops
        placements={createRainPlacements(96, 8)}
        ramp={isDark ? skyRamp : { ...skyRamp, base: skyRamp.pale, pale: colors.white }}
      />
      <Path d={`${REAR_CLOUD_TOP_PATH}V260H-20Z`} fill={colors.background} />
      <Path d={`${FRONT_CLOUD_TOP_PATH}V${artTop - 100}H-20Z`} fill={colors.backgroundTint} />
      <Path
        d={CLOUD_BOTTOM_PATH}
        transform={formatTransform({ x: 0, y: artTop })}
        fill={colors.backgroundTint}
      />
      <RoundStroke
        d={CLOUD_EDGE_PATH}
        transform={formatTransform({ x: 0, y: artTop - 14 })}
        stroke={colors.background}
        strokeWidth={4}
        strokeDasharray="12 12"
      />
      {!photoSlot && <ShelteredBirds colors={colors} layout={layout} />}
    </>
  );
}
