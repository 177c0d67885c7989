import type { ReactNode } from "react";

import { BalloonsPicture } from "./BalloonsPicture";
import { CupcakePicture } from "./CupcakePicture";
import { getMainPrintPlacement } from "./getMainPrintPlacement";
import { GiftsPicture } from "./GiftsPicture";
import { MainPrintTape } from "./MainPrintTape";
import type { BackdropProps } from "../../../types/artwork";
import { Bunting } from "../../motifs/party/Bunting";
import { InstantPrint, PICTURE_SIZE } from "../../motifs/party/InstantPrint";
import { WashiTape } from "../../motifs/party/WashiTape";
import { RoundStroke } from "../../motifs/RoundStroke";
import { Fireworks } from "../../motifs/sky/Fireworks";
import { StarField } from "../../motifs/sky/StarField";
import { createSwagCurve } from "../../paths/cubicCurve";
import { getContentRects, getTextEdges } from "../../paths/layoutBounds";

/** One line that loops into a heart, on the main print's bottom border. */
const CAPTION_PATH =
  "M-130 248C-84 222-48 276 0 256C24 246 30 222 14 220C6 219 1 226 0 232C-1 226-6 219-14 220C-30 222-24 246 0 256C48 276 84 222 130 248";

/** These limits keep the side prints' subjects on the card when the main print is large. */
const MAX_SIDE_PRINT_OFFSET = 390;
const MAX_SIDE_PRINT_SCALE = 0.64;

/** Two smaller prints, tucked under the sides of the main print. */
function SidePrints({ colors, layout }: BackdropProps): ReactNode {
  const mainPrint = getMainPrintPlacement(layout);
  const offsetX = Math.min(MAX_SIDE_PRINT_OFFSET, 142 + 215 * mainPrint.scale);
  const leftY = mainPrint.y + 94 * mainPrint.scale;
  const rightY = mainPrint.y + 30 * mainPrint.scale;
  const scale = Math.min(MAX_SIDE_PRINT_SCALE, 0.64 * mainPrint.scale);
  return (
    <>
      <InstantPrint
        placement={{ x: mainPrint.x - offsetX, y: leftY, scale, rotation: -14 }}
        pictureColor={colors.foliage.pale}
        colors={colors}
      >
        <BalloonsPicture colors={colors} />
        <WashiTape placement={{ x: -40, y: -222, scale: 1.2, rotation: -4 }} ramp={colors.petal} />
      </InstantPrint>
      <InstantPrint
        placement={{ x: mainPrint.x + offsetX, y: rightY, scale, rotation: 11 }}
        pictureColor={colors.petal.light}
        colors={colors}
      >
        <GiftsPicture colors={colors} />
        <WashiTape placement={{ x: 30, y: -222, scale: 1.2, rotation: 5 }} ramp={colors.foliage} />
      </InstantPrint>
    </>
  );
}

/** Two strings of flags that rise from the side edges to the top, above the main print. */
function BuntingDrape({ colors, layout }: BackdropProps): ReactNode {
  const { width } = layout;
  const edgeY = 190 * getMainPrintPlacement(layout).scale - 80;
  const curves = [
    createSwagCurve({ x: -30, y: edgeY }, { x: width / 2 - 50, y: -56 }, 26),
    createSwagCurve({ x: width / 2 + 50, y: -56 }, { x: width + 30, y: edgeY - 20 }, 26)
  ];
  return curves.map((curve, index) => (
    <Bunting key={index} curve={curve} flagCount={6} flagScale={1} colors={colors} />
  ));
}

/** One burst behind each side print. */
function SideFireworks({ colors, layout }: BackdropProps): ReactNode {
  const { y, scale } = getMainPrintPlacement(layout);
  const printMargin = (layout.width - PICTURE_SIZE * scale) / 2;
  const inset = 0.42 * printMargin;
  return (
    <Fireworks
      placements={[
        { x: inset, y: y - 40 * scale, scale: 0.82 * scale },
        { x: layout.width - inset, y: y + 212 * scale, scale: 0.82 * scale }
      ]}
      ramp={colors.gold}
    />
  );
}

export function InstantPhotoBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const { width, height, photoSlot } = layout;
  const textTop = getTextEdges(layout).top;
  return (
    <>
      <StarField
        area={{ x: 0, y: textTop, width, height: height - textTop }}
        excludedRects={getContentRects(layout, 16)}
        dotColor={colors.foliage.base}
        sparkleColor={colors.gold.base}
      />
      <WashiTape
        placement={{ x: 40, y: height - 36, scale: 1.25, rotation: 40 }}
        ramp={colors.foliage}
      />
      <WashiTape
        placement={{ x: width - 36, y: height - 40, scale: 1.25, rotation: -47 }}
        ramp={colors.gold}
      />
      <SideFireworks colors={colors} layout={layout} />
      <BuntingDrape colors={colors} layout={layout} />
      <SidePrints colors={colors} layout={layout} />
      <InstantPrint
        placement={getMainPrintPlacement(layout)}
        pictureColor={photoSlot ? colors.white : colors.foliage.dark}
        colors={colors}
      >
        {!photoSlot && <CupcakePicture colors={colors} />}
        <RoundStroke d={CAPTION_PATH} stroke={colors.petal.dark} strokeWidth={3.5} />
      </InstantPrint>
      {!photoSlot && <MainPrintTape colors={colors} layout={layout} />}
    </>
  );
}
