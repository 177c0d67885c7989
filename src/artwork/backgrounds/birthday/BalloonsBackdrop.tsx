import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { type ArrangedBalloon, CANOPY_BALLOONS, PHOTO_BALLOONS } from "./balloonArrangements";
import { clampNumber } from "../../../services/geometry/numbers";
import { insetRect } from "../../../services/geometry/rects";
import type { ArtColors, BackdropProps } from "../../../types/artwork";
import type { Point, Rect } from "../../../types/geometry";
import { Balloon, BALLOON_KNOT } from "../../motifs/party/Balloon";
import { Confetti } from "../../motifs/party/Confetti";
import { CurlingRibbon } from "../../motifs/party/CurlingRibbon";
import { STAR_BALLOON_KNOT, StarBalloon } from "../../motifs/party/StarBalloon";
import { getContentRects, getTextEdges } from "../../paths/layoutBounds";
import { formatTransform, transformPoint } from "../../paths/placement";
import { scatterPlacements } from "../../paths/scatter";

type BalloonWithRibbonProps = { balloon: ArrangedBalloon; colors: ArtColors };

/** The height above the text slot that each arrangement fills at scale 1. */
const CANOPY_HEIGHT = 560;
const PHOTO_CANOPY_HEIGHT = 680;
/** The scales between which the outermost ribbons hang beside the text and inside the card. */
const MIN_SCALE = 0.86;
const MAX_SCALE = 1.02;
const RIBBON_CLEARANCE = 38;
const CONFETTI_INSET = 12;

function getKnotPosition(balloon: ArrangedBalloon): Point {
  return transformPoint(balloon.isStar ? STAR_BALLOON_KNOT : BALLOON_KNOT, balloon);
}

/** Returns the rectangle around each ribbon, in card units, that confetti stays out of. */
function getRibbonRects(
  balloons: readonly ArrangedBalloon[],
  origin: Point,
  scale: number
): Rect[] {
  return balloons.flatMap((balloon) => {
    if (balloon.ribbonLength === undefined) {
      return [];
    }
    const top = transformPoint(getKnotPosition(balloon), { ...origin, scale });
    return insetRect({ ...top, width: 0, height: scale * balloon.ribbonLength }, -RIBBON_CLEARANCE);
  });
}

function BalloonWithRibbon({ balloon, colors }: BalloonWithRibbonProps): ReactNode {
  const { tone, pattern, isStar, ribbonLength } = balloon;
  const ramp = colors[balloon.ramp];
  return (
    <>
      {ribbonLength !== undefined && (
        <CurlingRibbon
          placement={{ ...getKnotPosition(balloon), isMirrored: balloon.x > 0 }}
          ramp={ramp}
          length={ribbonLength}
        />
      )}
      {isStar ? (
        <StarBalloon placement={balloon} ramp={ramp} colors={colors} />
      ) : (
        <Balloon placement={balloon} ramp={ramp} colors={colors} tone={tone} pattern={pattern} />
      )}
    </>
  );
}

export function BalloonsBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { width, height, photoSlot } = layout;
  const origin = { x: width / 2, y: getTextEdges(layout).top };
  const balloons = photoSlot ? PHOTO_BALLOONS : CANOPY_BALLOONS;
  const canopyHeight = photoSlot ? PHOTO_CANOPY_HEIGHT : CANOPY_HEIGHT;
  const scale = clampNumber(origin.y / canopyHeight, MIN_SCALE, MAX_SCALE);
  const confettiTop = origin.y - 140;
  const confetti = scatterPlacements({
    area: insetRect({ x: 0, y: confettiTop, width, height: height - confettiTop }, CONFETTI_INSET),
    spacing: 54,
    seed: 7,
    excludedRects: [...getContentRects(layout, 22), ...getRibbonRects(balloons, origin, scale)]
  });
  return (
    <>
      <Confetti placements={confetti} colors={colors} />
      <G transform={formatTransform({ ...origin, scale })}>
        {balloons.map((balloon, index) => (
          <BalloonWithRibbon key={index} balloon={balloon} colors={colors} />
        ))}
      </G>
    </>
  );
}
