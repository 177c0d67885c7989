import type { ReactNode } from "react";
import { Ellipse, G } from "react-native-svg";

import { getTeaSetLayout } from "./teaSetLayout";
import type { BackdropProps } from "../../../types/artwork";
import { Macaron } from "../../motifs/table/Macaron";
import { Steam } from "../../motifs/table/Steam";
import { Teacup } from "../../motifs/table/Teacup";
import { Teapot } from "../../motifs/table/Teapot";
import { formatTransform, ORIGIN } from "../../paths/placement";

/** A teapot, two stacked cups and two macarons, with their shadows on the tablecloth. */
export function TeaSet({ colors, layout }: BackdropProps): ReactNode {
  const { primary, accent, secondary } = colors;
  const { teapot, cups, macarons, steam } = getTeaSetLayout(layout);
  const shadowProps = { fill: accent.dark, fillOpacity: 0.22 };
  return (
    <>
      <G transform={formatTransform(teapot)}>
        <Ellipse cx={16} rx={160} ry={16} {...shadowProps} />
        <Teapot placement={ORIGIN} ramp={primary} colors={colors} />
      </G>
      <G transform={formatTransform(cups)}>
        <Ellipse cx={10} cy={-2} rx={124} ry={13} {...shadowProps} />
        <Teacup
          placement={{ x: 0, y: 0, isMirrored: true }}
          pattern="stripes"
          isEmpty
          ramp={secondary}
          colors={colors}
        />
        <Teacup
          placement={{ x: -4, y: -136, rotation: 4 }}
          pattern="flowers"
          ramp={accent}
          colors={colors}
        />
      </G>
      <Steam placement={steam} ramp={secondary} />
      <G transform={formatTransform(macarons)}>
        <Ellipse cx={6} cy={-2} rx={62} ry={8} {...shadowProps} />
        <Macaron placement={ORIGIN} ramp={secondary} colors={colors} />
        <Macaron placement={{ x: -4, y: -61, rotation: -6 }} ramp={accent} colors={colors} />
      </G>
    </>
  );
}
