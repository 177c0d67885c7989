import type { ComponentType } from "react";

import { DoubleLineFrame } from "./DoubleLineFrame";
import type { FrameArtProps } from "../../types/artwork";

export const frameArtById: Record<string, ComponentType<FrameArtProps>> = {
  "double-line": DoubleLineFrame
};
