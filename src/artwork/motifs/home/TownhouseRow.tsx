import type { ReactNode } from "react";
import { G } from "react-native-svg";

import { BellGableHouse } from "./BellGableHouse";
import { Bicycle } from "./Bicycle";
import { MansardHouse } from "./MansardHouse";
import { StepGableHouse } from "./StepGableHouse";
import { StreetLamp } from "./StreetLamp";
import type { ArtColors } from "../../../types/artwork";
import { createLightRamp } from "../../derivedRamps";
import { formatTransform, type Placement } from "../../paths/placement";
import { CatSilhouette } from "../animals/CatSilhouette";
import { StreetTree } from "../botanical/StreetTree";

type TownhouseRowProps = {
  placement: Placement;
  /** Width of the gap that is left at the origin for a central house. */
  gapWidth: number;
  colors: ArtColors;
};

/** Houses, trees, a lamp and a bicycle that stand on y = 0 and extend 570 beyond the gap. */
export function TownhouseRow({ placement, gapWidth, colors }: TownhouseRowProps): ReactNode {
  const { foliage, gold, petal } = colors;
  const right = gapWidth / 2;
  const left = -right;
  return (
    <G transform={formatTransform(placement)}>
      <StreetTree placement={{ x: right + 218, y: 0, scale: 1.35 }} colors={colors} />
      <CatSilhouette
        placement={{ x: left - 206, y: -285 }}
        color={colors.line}
        collarColor={gold.base}
      />
      <MansardHouse
        placement={{ x: left - 245, y: 0, isMirrored: true }}
        wallRamp={createLightRamp(petal)}
        trimRamp={foliage}
        colors={colors}
      />
      <StepGableHouse
        placement={{ x: left - 80, y: 0 }}
        wallRamp={gold}
        trimRamp={petal}
        colors={colors}
      />
      <BellGableHouse
        placement={{ x: right + 80, y: 0 }}
        wallRamp={createLightRamp(foliage)}
        trimRamp={gold}
        colors={colors}
      />
      <MansardHouse
        placement={{ x: right + 335, y: 0 }}
        wallRamp={createLightRamp(gold)}
        trimRamp={petal}
        colors={colors}
      />
      <StreetTree placement={{ x: left - 372, y: 12, scale: 1 }} colors={colors} />
      <StreetTree
        placement={{ x: right + 490, y: 12, scale: 1.25, isMirrored: true }}
        colors={colors}
      />
      <StreetLamp placement={{ x: left - 161, y: 16, scale: 1.05 }} colors={colors} />
      <Bicycle placement={{ x: right + 200, y: 20 }} frameColor={petal.dark} colors={colors} />
    </G>
  );
}
