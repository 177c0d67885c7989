import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors, ColorRamp } from "../../../types/artwork";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildSymmetricPath, repeatPath } from "../../paths/repeatPath";
import { Blossoms } from "../botanical/Blossoms";
import { Peony } from "../botanical/Peony";
import { Sprigs } from "../botanical/Sprigs";
import { RoundStroke } from "../RoundStroke";

type TeapotProps = { placement: Placement; ramp: ColorRamp; colors: ArtColors };

const HANDLE_PATH =
  "M-140-244C-190-302-298-292-302-206C-305-138-240-98-206-78C-194-71-170-66-150-72L-166-104C-214-108-274-150-272-204C-270-260-200-262-166-212Z";
const SPOUT_PATH =
  "M140-58C232-60 260-122 270-184C276-224 288-256 322-280C310-294 286-295 270-287C236-268 228-232 218-204C212-186 198-178 176-186Z";
const SPOUT_AND_HANDLE_SHADE_PATH =
  "M140-58C232-60 260-122 270-184C276-224 288-256 322-280C240-252 278-104 186-96L198-182L176-186ZM-166-104C-214-108-274-150-272-204C-270-260-200-262-166-212L-158-224C-200-276-282-268-283-204C-284-144-220-100-160-88Z";
const BODY_PATH =
  "M-92-286C-160-262-196-204-192-144C-188-80-146-34-96-18H96C146-34 188-80 192-144C196-204 160-262 92-286Z";
const LID_AND_FOOT_PATH =
  "M-88-290C-80-330-40-344 0-344C40-344 80-330 88-290ZM-98-24H98C98-12 106-8 112-3C114 7-114 7-112-3C-106-8-98-12-98-24Z";
const BAND_PATH =
  "M-168-218Q0-180 168-218C182-196 188-170 186-144C185-124 180-106 172-89Q0-27-172-89C-180-106-185-124-186-144C-188-170-182-196-168-218Z";
const SHADE_PATH =
  "M92-286C160-262 196-204 192-144C188-80 146-34 96-18H-96C-114-24-130-33-144-46C-40-14 150-50 156-166C158-214 132-260 92-286ZM30-342C60-336 82-320 88-290H62C60-312 48-330 30-342Z";
const KNOB_PATH =
  "M-14-340C-6-350-22-354-22-368C-22-382-8-388 0-396C8-388 22-382 22-368C22-354 6-350 14-340Z";
const TRIM_PATH =
  "M-172-219Q0-180 172-219M-176-91Q0-26 176-91M-96-20Q0-10 96-20M274-287Q298-294 319-280";
const PETAL_PATH = "M0 0C-5 14-13 28-10 38C-7 49 7 49 10 38C13 28 5 14 0 0Z";
const DOTS_PATH =
  "M18-218v.1M54-220v.1M88-224v.1M120-231v.1M146-239v.1M14-39v.1M42-40v.1M70-43v.1M98-47v.1M124-54v.1";
const GLINTS_PATH = "M-290-214C-286-250-262-272-232-273M232-206C238-230 246-252 262-266";
const PETALS: Placement[] = [
  ...[-3, -2, -1, 0, 1, 2, 3].map((step) => ({ x: 27 * step, y: -274, rotation: -15 * step })),
  ...[-2, -1, 0, 1, 2].map((step) => ({ x: 17 * step, y: -334, rotation: -24 * step, scale: 0.72 }))
];

/**
 * A floral china teapot, 625 wide and 400 tall, spout to the right. The origin is under its foot.
 */
export function Teapot({ placement, ramp, colors }: TeapotProps): ReactNode {
  const trimRamp = ramp === colors.accent ? colors.primary : colors.accent;
  return (
    <G transform={formatTransform(placement)}>
      <Path d={HANDLE_PATH + SPOUT_PATH + LID_AND_FOOT_PATH} fill={ramp.base} />
      <Path d={SPOUT_AND_HANDLE_SHADE_PATH} fill={ramp.dark} />
      <Path d={BODY_PATH} fill={ramp.base} />
      <Path d={BAND_PATH + repeatPath(PETAL_PATH, PETALS)} fill={colors.white} />
      <RoundStroke d={buildSymmetricPath(DOTS_PATH)} stroke={colors.white} strokeWidth={8} />
      <Sprigs
        placements={[
          { x: -26, y: -124, rotation: -84, scale: 0.76 },
          { x: 26, y: -124, rotation: 84, scale: 0.76, isMirrored: true }
        ]}
        ramp={colors.foliage}
      />
      <Blossoms
        placements={[
          { x: -66, y: -176, scale: 0.17 },
          { x: 66, y: -176, scale: 0.17 },
          { x: -64, y: -88, scale: 0.14 },
          { x: 64, y: -88, scale: 0.14 }
        ]}
        ramp={ramp}
        colors={colors}
      />
      <Peony placement={{ x: 0, y: -129, scale: 0.58 }} ramp={trimRamp} colors={colors} />
      <Path d={SHADE_PATH} fill={ramp.deep} fillOpacity={0.2} />
      <RoundStroke d={TRIM_PATH} stroke={trimRamp.base} strokeWidth={6} />
      <RoundStroke d="M-96-289Q0-282 96-289" stroke={trimRamp.base} strokeWidth={12} />
      <Path d={KNOB_PATH} fill={trimRamp.base} />
      <RoundStroke
        d={`${GLINTS_PATH}M-12-366Q-13-376-4-382`}
        stroke={colors.white}
        strokeOpacity={0.5}
        strokeWidth={5}
      />
    </G>
  );
}
