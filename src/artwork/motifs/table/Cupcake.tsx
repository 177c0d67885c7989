import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import { BirthdayCandles } from "./BirthdayCandles";
import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { createWhiteRamp } from "../../derivedRamps";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type CupcakeProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const WRAPPER_PATH =
  "M-76-84L-63-76L-51-84L-38-74L-25-82L-13-72L0-81L13-72L25-82L38-74L51-84L63-76L76-84L56-8Q0 6-56-8Z";
const PLEATS_PATH =
  "M-63-76L-51-84L-37-4L-47-6ZM-38-74L-25-82L-18-2L-28-3ZM-13-72L0-81V-1H-9ZM13-72L25-82L18-2L9-1ZM38-74L51-84L37-4L28-3ZM63-76L76-84L56-8L47-6Z";
const FROSTING_PATH =
  "M-70-70C-94-80-90-112-64-118C-72-138-56-154-36-155C-38-174-18-184 4-186C24-186 42-174 39-157C60-154 72-138 65-120C92-112 94-80 70-70Z";
const FOLDS_PATH =
  "M-64-118C-30-102 30-104 65-120C40-92-36-88-64-118ZM-36-155C-16-144 18-146 39-157C26-134-22-132-36-155ZM-82-82C-20-76 56-82 80-108C90-94 86-76 70-70H-70Z";
const WARM_SPRINKLES_PATH = "M-64-98l6 4M-8-90l7-1M50-100l5-4M-38-128l6 2M20-122l6-3M-14-164l6 2";
const COOL_SPRINKLES_PATH = "M-38-92l6-2M22-92l6 2M-10-122l5-4M44-138l4 5M16-166l4-4M-48-140l3-4";

/** A frosted cupcake with a lit candle: 172 wide and 284 tall, standing on the origin. */
export function Cupcake({ placement, ramp, colors }: CupcakeProps): ReactNode {
  return (
    <G transform={formatTransform(placement)}>
      <BirthdayCandles placements={[{ x: 2, y: -178, scale: 0.82 }]} ramp={ramp} colors={colors} />
      <Path d={FROSTING_PATH} fill={colors.white} />
      <Path d={FOLDS_PATH} fill={createWhiteRamp(colors).dark} />
      <RoundStroke d={WARM_SPRINKLES_PATH} stroke={colors.petal.base} strokeWidth={5} />
      <RoundStroke d={COOL_SPRINKLES_PATH} stroke={colors.foliage.base} strokeWidth={5} />
      <Path d={WRAPPER_PATH} fill={ramp.base} />
      <Path d={PLEATS_PATH} fill={ramp.dark} />
    </G>
  );
}
