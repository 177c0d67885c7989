import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { SupperGarden } from "./SupperGarden";
import { SupperSetting } from "./SupperSetting";
import type { BackdropProps } from "../../../types/artwork";
import { StringLights } from "../../motifs/party/StringLights";
import type { CubicCurve } from "../../paths/cubicCurve";
import { getContentRects, getTextEdges } from "../../paths/layoutBounds";
import { repeatPath } from "../../paths/repeatPath";
import { scatterPlacements } from "../../paths/scatter";
import { SPARKLE_PATH } from "../../paths/shapes";

/** Above this depth a second, distant wire fits over the long one. */
const MIN_DOUBLE_WIRE_DEPTH = 80;

/** With a photo, `GardenSupperPhotoOverlay` draws the table. */
export function GardenSupperBackdrop({ colors, layout }: BackdropProps): ReactNode {
  const lowestWireY = getTextEdges(layout).top - 92;
  const stars = scatterPlacements({
    area: { x: 0, y: 0, width: layout.width, height: layout.height - 220 },
    spacing: 105,
    seed: 4,
    excludedRects: getContentRects(layout, 12)
  }).map(({ x, y, scale = 1 }) => ({ x, y, scale: 0.62 * scale }));
  const longWire: CubicCurve = [
    { x: -10, y: 0.55 * lowestWireY },
    { x: 200, y: 1.3 * lowestWireY },
    { x: 420, y: 1.1 * lowestWireY },
    { x: 610, y: -4 }
  ];
  const shortWire: CubicCurve = [
    { x: 610, y: -4 },
    { x: 730, y: 0.75 * lowestWireY },
    { x: 870, y: 1.1 * lowestWireY },
    { x: 1010, y: 0.95 * lowestWireY }
  ];
  const distantWire: CubicCurve = [
    { x: 20, y: -6 },
    { x: 160, y: 0.4 * lowestWireY },
    { x: 310, y: 0.4 * lowestWireY },
    { x: 450, y: -6 }
  ];
  const wires = [
    { curve: longWire, bulbCount: 7, bulbScale: 1 },
    { curve: shortWire, bulbCount: 5, bulbScale: 1 }
  ];
  if (lowestWireY > MIN_DOUBLE_WIRE_DEPTH) {
    wires.push({ curve: distantWire, bulbCount: 5, bulbScale: 0.62 });
  }
  return (
    <>
      <Path d={repeatPath(SPARKLE_PATH, stars)} fill={colors.amber.light} />
      <SupperGarden colors={colors} layout={layout} />
      <StringLights wires={wires} colors={colors} />
      {!layout.photoSlot && <SupperSetting colors={colors} layout={layout} />}
    </>
  );
}
