import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { type CubicCurve, getCurvePlacement } from "../../paths/cubicCurve";
import { selectByStride } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";

type PaperChainProps = { curve: CubicCurve; linkCount: number; colors: ArtColors };

const OPEN_LINK_PATH =
  "M0-25C21-25 21 25 0 25C-21 25-21-25 0-25ZM0-18C-13-18-13 18 0 18C9 18 9-18 0-18Z";
const EDGE_LINK_PATH = "M-6-21Q0-24 6-21Q9 0 6 21Q0 24-6 21Q-9 0-6-21Z";

/** Paper links along `curve`. They interlock when they are about 32 apart. */
export function PaperChain({ curve, linkCount, colors }: PaperChainProps): ReactNode {
  const links = Array.from({ length: linkCount }, (_, index) =>
    getCurvePlacement(curve, index / (linkCount - 1))
  );
  const layers = [
    { remainder: 0, pathData: OPEN_LINK_PATH, fill: colors.foliage.base },
    { remainder: 2, pathData: OPEN_LINK_PATH, fill: colors.petal.base },
    { remainder: 1, pathData: EDGE_LINK_PATH, fill: colors.gold.base },
    { remainder: 3, pathData: EDGE_LINK_PATH, fill: colors.petal.light }
  ];
  return layers.map(({ remainder, pathData, fill }) => {
    const layerLinks = selectByStride(links, layers.length, remainder);
    return <Path key={remainder} d={repeatPath(pathData, layerLinks)} fill={fill} />;
  });
}
