import type { ReactNode } from "react";
import type { PathProps } from "react-native-svg";

import { RoundStroke } from "./RoundStroke";
import type { ResolvedPhotoSlot } from "../../types/scene";
import { buildPhotoOutlinePath } from "../paths/shapes";

type PhotoOutlineProps = PathProps & { slot: ResolvedPhotoSlot; outset?: number };

/** A stroke along the edge of an unrotated `slot`, moved outward by `outset`. */
export function PhotoOutline({ slot, outset, ...strokeProps }: PhotoOutlineProps): ReactNode {
  return (
    <RoundStroke d={buildPhotoOutlinePath(slot, outset)} strokeLinejoin="miter" {...strokeProps} />
  );
}
