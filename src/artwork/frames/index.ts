import type { ComponentType } from "react";

import { AirmailFrame } from "./AirmailFrame";
import { ArtDecoFrame } from "./ArtDecoFrame";
import { DoubleLineFrame } from "./DoubleLineFrame";
import { LaceFrame } from "./LaceFrame";
import { PostageStampFrame } from "./PostageStampFrame";
import { RibbonFrame } from "./RibbonFrame";
import { StitchedFrame } from "./StitchedFrame";
import { VineFrame } from "./VineFrame";
import type { FrameArtProps } from "../../types/artwork";

export const frameArtById: Record<string, ComponentType<FrameArtProps>> = {
  "double-line": DoubleLineFrame,
  lace: LaceFrame,
  vine: VineFrame,
  ribbon: RibbonFrame,
  "art-deco": ArtDecoFrame,
  "postage-stamp": PostageStampFrame,
  airmail: AirmailFrame,
  stitched: StitchedFrame
};
