import type { ReactNode } from "react";

import { SunriseHills } from "./SunriseHills";
import { getRectCenter } from "../../../services/geometry/rects";
import type { BackdropProps } from "../../../types/artwork";
import { Swallow } from "../../motifs/animals/Swallow";
import { Cloud } from "../../motifs/sky/Cloud";
import { LightBeams } from "../../motifs/sky/LightBeams";
import { SmilingSun } from "../../motifs/sky/SmilingSun";
import { SunRays } from "../../motifs/sky/SunRays";
import { getTextEdges } from "../../paths/layoutBounds";

/** With a photo, the photo is the sun's disc and `SunrisePhotoOverlay` draws the hills. */
export function SunriseBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { gold, foliage, petal } = colors;
  const { photoSlot } = layout;
  const artTop = getTextEdges(layout).bottom;
  const artHeight = layout.height - artTop;
  const getArtY = (ratio: number): number => artTop + ratio * artHeight;
  const sun = photoSlot
    ? { ...getRectCenter(photoSlot.rect), scale: photoSlot.rect.width / 200 }
    : { x: layout.width / 2, y: getArtY(0.45), scale: artHeight / 340 };

  return (
    <>
      <LightBeams center={sun} beamCount={24} color={colors.backgroundTint} />
      <Cloud
        placement={{ x: 84, y: getArtY(0.17), scale: 1.2 }}
        shape="flat"
        ramp={gold}
        colors={colors}
      />
      <Cloud
        placement={{ x: 950, y: getArtY(0.235), scale: 1.05, isMirrored: true }}
        shape="flat"
        ramp={gold}
        colors={colors}
      />
      <Swallow
        placement={{ x: 816, y: artTop + 62, rotation: 10, scale: 0.95, isMirrored: true }}
        ramp={foliage}
        colors={colors}
      />
      <Swallow
        placement={{ x: 236, y: artTop + 46, rotation: -12, scale: 0.68 }}
        ramp={petal}
        colors={colors}
      />
      {photoSlot ? (
        <SunRays placement={sun} colors={colors} />
      ) : (
        <>
          <SmilingSun placement={sun} colors={colors} />
          <SunriseHills colors={colors} layout={layout} horizonY={getArtY(0.615)} />
        </>
      )}
    </>
  );
}
