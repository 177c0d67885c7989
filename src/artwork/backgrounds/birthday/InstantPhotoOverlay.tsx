import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { getMainPrintPlacement } from "./getMainPrintPlacement";
import { MainPrintTape } from "./MainPrintTape";
import type { PhotoOverlayProps } from "../../../types/artwork";
import { createWhiteRamp } from "../../derivedRamps";
import { PICTURE_PATH } from "../../motifs/party/InstantPrint";
import { formatTransform } from "../../paths/placement";

/** The tape, and a line that hides the rotated photo's aliased edge. */
export function InstantPhotoOverlay({ colors, layout }: PhotoOverlayProps): ReactNode {
  return (
    <>
      <Path
        d={PICTURE_PATH}
        transform={formatTransform(getMainPrintPlacement(layout))}
        fill="none"
        stroke={createWhiteRamp(colors).dark}
        strokeWidth={3}
      />
      <MainPrintTape colors={colors} layout={layout} />
    </>
  );
}
