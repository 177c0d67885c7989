import type { ReactNode } from "react";
import { G } from "react-native-svg";

import type { SwagShape } from "./eucalyptusSwagShapes";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { createLightRamp, createWhiteRamp } from "../../derivedRamps";
import { Blossoms } from "../../motifs/botanical/Blossoms";
import { EucalyptusSprig, type EucalyptusVariety } from "../../motifs/botanical/EucalyptusSprig";
import { Peony } from "../../motifs/botanical/Peony";
import { Rose } from "../../motifs/botanical/Rose";
import { Yarrow } from "../../motifs/botanical/Yarrow";
import { formatTransform, type Placement } from "../../paths/placement";

type EucalyptusSwagProps = { placement: Placement; shape: SwagShape; colors: ArtColors };

/** Draws the three layers of eucalyptus of `shape`, then its berries and flowers. */
export function EucalyptusSwag({ placement, shape, colors }: EucalyptusSwagProps): ReactNode {
  const { foliage, gold, petal } = colors;
  const whiteRamp = createWhiteRamp(colors);
  const blushRamp = createLightRamp(petal);
  const layers: { variety: EucalyptusVariety; ramp: ColorRamp }[] = [
    {
      variety: "willow",
      ramp: { ...foliage, base: foliage.dark, dark: mixColors(foliage.dark, foliage.deep, 0.6) }
    },
    {
      variety: "babyBlue",
      ramp: { ...foliage, base: mixColors(foliage.base, foliage.light, 0.3), dark: foliage.base }
    },
    { variety: "silverDollar", ramp: createLightRamp(foliage) }
  ];
  return (
    <G transform={formatTransform(placement)}>
      {layers.flatMap(({ variety, ramp }) =>
        shape[variety].map((sprig, index) => (
          <EucalyptusSprig
            key={`${variety}-${index}`}
            placement={sprig}
            variety={variety}
            ramp={ramp}
            colors={colors}
          />
        ))
      )}
      {shape.berries.map((cluster, index) => (
        <Yarrow key={index} placement={cluster} ramp={gold} colors={colors} />
      ))}
      <Blossoms placements={shape.blossoms} ramp={whiteRamp} colors={colors} />
      {shape.whiteRoses.map((rose, index) => (
        <Rose key={index} placement={rose} ramp={whiteRamp} />
      ))}
      {shape.blushRoses.map((rose, index) => (
        <Rose key={index} placement={rose} ramp={blushRamp} />
      ))}
      {shape.peonies.map((peony, index) => (
        <Peony key={index} placement={peony} ramp={blushRamp} colors={colors} />
      ))}
    </G>
  );
}
