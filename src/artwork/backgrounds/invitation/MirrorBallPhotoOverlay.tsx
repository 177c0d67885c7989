import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";

import { getRectCenter } from "../../../services/geometry/rects";
import { rotateVector } from "../../../services/geometry/rotation";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { Glints } from "../../motifs/sky/Glints";
import { createRadialPlacements, formatTransform, selectByStride } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildPolygonPath } from "../../paths/shapes";

const RING_WIDTH = 26;
const TILE_COUNT = 56;
const TILE_DEGREES = 5.7;

/** Frames the photo with a ring of mirror tiles that hangs from the top edge. */
export function MirrorBallPhotoOverlay({ colors, photoSlot }: PhotoOverlayProps): ReactNode {
  const { gold, white } = colors;
  const center = getRectCenter(photoSlot.rect);
  const innerRadius = photoSlot.rect.width / 2;
  const outerRadius = innerRadius + RING_WIDTH;
  const tilePath = buildPolygonPath([
    { x: innerRadius, y: 0 },
    { x: outerRadius, y: 0 },
    rotateVector({ x: outerRadius, y: 0 }, TILE_DEGREES),
    rotateVector({ x: innerRadius, y: 0 }, TILE_DEGREES)
  ]);
  const tilePlacements = createRadialPlacements(TILE_COUNT);
  const tones = [gold.base, gold.pale, gold.dark, gold.light, white, gold.base, gold.light];
  return (
    <G transform={formatTransform(center)}>
      <Path d={`M0 ${-center.y}V${-outerRadius}`} stroke={gold.base} strokeWidth={4} />
      <Path d={`M-16 ${-outerRadius}v-12q0-5 5-5h22q5 0 5 5v12Z`} fill={gold.base} />
      <Circle
        r={innerRadius + RING_WIDTH / 2}
        fill="none"
        stroke={gold.deep}
        strokeWidth={RING_WIDTH + 5}
      />
      {tones.map((tone, toneIndex) => (
        <Path
          key={toneIndex}
          d={repeatPath(tilePath, selectByStride(tilePlacements, tones.length, toneIndex))}
          fill={tone}
        />
      ))}
      <Glints
        placements={[130, -125].map((degrees) => rotateVector({ x: outerRadius, y: 0 }, degrees))}
        color={white}
      />
    </G>
  );
}
