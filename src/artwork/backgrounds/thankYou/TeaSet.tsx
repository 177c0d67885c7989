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
  const { primary, red, amber, foliage } = colors;
  const { teapot, cups, macarons, steam } = getTeaSetLayout(layout);
  const shadowProps = { fill: red.deep, fillOpacity: 0.26 };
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
          ramp={amber}
          colors={colors}
        />
        <Teacup
          placement={{ x: -4, y: -136, rotation: 4 }}
          pattern="flowers"
          ramp={red}
          colors={colors}
        />
      </G>
      <Steam placement={steam} ramp={foliage} />
      <G transform={formatTransform(macarons)}>
        <Ellipse cx={6} cy={30} rx={70} ry={8} {...shadowProps} />
        <Macaron placement={ORIGIN} ramp={amber} colors={colors} />
        <Macaron placement={{ x: -4, y: -61, rotation: -6 }} ramp={red} colors={colors} />
      </G>
    </>
  );
}
