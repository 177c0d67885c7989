import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { RoundStroke } from "../RoundStroke";

type SleepingCatProps = { placement: Placement; colors: ArtColors };

const BODY_PATH = "M-90 0C-100-60-40-112 34-112C96-112 130-74 128-34C127-14 116 0 96 0Z";
const BACK_STRIPES_PATH =
  "M-14-104Q4-92 6-72Q14-94 4-109ZM22-112Q38-98 38-76Q48-98 42-112ZM60-110Q72-96 68-78Q82-92 78-105ZM94-97Q100-84 94-68Q108-76 108-85Z";
const HAUNCH_PATH = "M32-30C34-56 62-68 86-56";
const TAIL_PATH = "M112-26C122 2 70 0 40 4C8 8-2 24 4 40";
const TAIL_STRIPES_PATH = "M92-13L96 8M68-10L70 11M42-7L46 14M17 1L28 19";
const PAWS_PATH = "M-128 0C-136-20-96-24-86-10V0ZM-52 0C-56-22-6-24-6-6Q-6 0-14 0Z";
const HEAD_PATH =
  "M-48-18C-54-34-54-52-48-64C-36-62-24-54-18-44Q0-48 18-44C24-54 36-62 48-64C54-52 54-34 48-18C68 18 40 42 0 42C-40 42-68 18-48-18Z";
const INNER_EARS_PATH = "M-43-30Q-47-44-44-55Q-33-51-27-41ZM43-30Q47-44 44-55Q33-51 27-41Z";
const BROW_STRIPES_PATH = "M-4-46L0-22L4-46ZM-16-44L-11-27L-9-45ZM16-44L11-27L9-45Z";
const MUZZLE_PATH = "M0-4C8 10 30 14 34 35Q18 42 0 42Q-18 42-34 35C-30 14-8 10 0-4Z";
const FACE_PATH = "M-35 2Q-25 12-15 3M15 3Q25 12 35 2M-10 25Q-3 29 0 20Q3 29 10 25";
const NOSE_PATH = "M-6 14Q0 11 6 14Q3 20 0 21Q-3 20-6 14Z";
const WHISKERS_PATH = "M-38 18L-68 14M-38 24L-66 29M38 18L68 14M38 24L66 29";

/** A sleeping tabby, 265 wide and 120 tall, lying on the origin. Its tail hangs down to y = 53. */
export function SleepingCat({ placement, colors }: SleepingCatProps): ReactNode {
  const { gold, white } = colors;
  const stripeColor = mixColors(gold.dark, colors.red.deep, 0.4);
  const litColor = mixColors(gold.base, gold.light, 0.45);
  return (
    <G transform={formatTransform(placement)}>
      <Path d={BODY_PATH} fill={mixColors(gold.base, stripeColor, 0.15)} />
      <Path d={BACK_STRIPES_PATH} fill={stripeColor} />
      <RoundStroke d={HAUNCH_PATH} stroke={stripeColor} strokeWidth={3} />
      <RoundStroke d={TAIL_PATH} stroke={litColor} strokeWidth={25} />
      <Path d={TAIL_STRIPES_PATH} stroke={stripeColor} strokeWidth={8} />
      <Path d={PAWS_PATH} fill={gold.pale} />
      <G transform={formatTransform({ x: -70, y: -50, rotation: -9 })}>
        <Path d={HEAD_PATH} fill={litColor} />
        <Path d={BROW_STRIPES_PATH} fill={stripeColor} />
        <Path d={MUZZLE_PATH} fill={white} />
        <Path d={INNER_EARS_PATH + NOSE_PATH} fill={colors.red.dark} />
        <RoundStroke d={FACE_PATH} stroke={colors.black} strokeWidth={2.8} />
        <RoundStroke d={WHISKERS_PATH} stroke={white} strokeWidth={1.8} />
      </G>
    </G>
  );
}
