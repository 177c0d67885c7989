import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import type { Placement } from "../../paths/placement";
import { repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type LitWindowsProps = {
  placements: readonly Placement[];
  shape: keyof typeof PATHS_BY_SHAPE;
  frameColor: string;
  colors: ArtColors;
};

const PATHS_BY_SHAPE = {
  sash: {
    pane: "M-15-24H15V24H-15Z",
    curtains: "M-15-24H0Q-2-2-11 6L-9 24H-15ZM15-24H0Q2-2 11 6L9 24H15Z",
    bars: "M0-24V24M-15-6H15",
    trim: "M-20 27H20M-19-27H19"
  },
  arch: {
    pane: "M-15-10A15 15 0 0 1 15-10V24H-15Z",
    curtains: "M-15-10A15 15 0 0 1 15-10V2Q7 10 0 2Q-7 10-15 2Z",
    bars: "M0-25V24M-15-8H15",
    trim: "M-20 27H20"
  },
  round: {
    pane: buildCirclePath(0, 0, 15),
    curtains: "M-15 0A15 15 0 0 1 15 0Q0-14-15 0Z",
    bars: "M0-15V15M-15 0H15",
    trim: "M0-20V20M-20 0H20"
  }
};

/** Windows 44 wide and at most 60 tall, each centered on its placement. */
export function LitWindows({ placements, shape, frameColor, colors }: LitWindowsProps): ReactNode {
  const { amber, white } = colors;
  const { pane, curtains, bars, trim } = PATHS_BY_SHAPE[shape];
  return (
    <>
      <RoundStroke d={repeatPath(pane + trim, placements)} stroke={white} strokeWidth={6.5} />
      <Path d={repeatPath(pane, placements)} fill={amber.pale} />
      <Path d={repeatPath(curtains, placements)} fill={mixColors(amber.base, amber.light, 0.3)} />
      <RoundStroke d={repeatPath(pane + bars, placements)} stroke={frameColor} strokeWidth={2} />
    </>
  );
}
