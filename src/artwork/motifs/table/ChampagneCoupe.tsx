import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";

import type { ArtColors } from "../../../types/artwork";
import { mixColors } from "../../artColors";
import { formatTransform, type Placement } from "../../paths/placement";
import { buildSymmetricPath, repeatPath } from "../../paths/repeatPath";
import { buildCirclePath } from "../../paths/shapes";
import { RoundStroke } from "../RoundStroke";

type ChampagneCoupeProps = { placement: Placement; colors: ArtColors };

const BOWL_PATH = "M-100-300H100C102-240 62-204 0-202C-62-204-102-240-100-300Z";
const STEM_PATH =
  "M-26-206Q-6-198-5-176Q-17-164-5-152C-3-110-3-70-6-44C-8-18-36-14-60-6V0H60V-6C36-14 8-18 6-44C3-70 3-110 5-152Q17-164 5-176Q6-198 26-206Z";
const STEM_SHADE_PATH =
  "M8-206Q0-196 0-176Q5-164 0-152V-44Q2-12 24 0H60V-6C36-14 8-18 6-44C3-70 3-110 5-152Q17-164 5-176Q6-198 26-206Z";
/** The surface slopes, so that it is nearly level when the glass tilts clockwise. */
const CHAMPAGNE_PATH = "M-86-260C-40-254 20-292 93-286C88-238 54-210 0-209C-42-210-74-228-86-260Z";
const CHAMPAGNE_SHADE_PATH = "M93-286C88-238 54-210 0-209Q-32-210-54-223C10-212 62-238 70-286Z";
const FOAM_PATH = "M-86-260C-50-280 30-296 93-286C50-268-30-250-86-260Z";
const FACETS_PATH =
  "M0-242Q10-242 12-232L4-210M12-232Q26-250 35-233Q28-220 14-211M35-233Q52-252 57-236Q44-220 26-213";
const SHEEN_PATH = "M-88-288Q-86-254-64-234";
const GILDING_PATH = "M-100-300H100M-60-1H60M-10-164H10";
const BUBBLES: readonly Placement[] = [
  { x: -66, y: -248, scale: 2.6 },
  { x: -14, y: -249, scale: 3.2 },
  { x: 12, y: -253, scale: 2.4 },
  { x: 74, y: -258, scale: 2 },
  { x: 32, y: -260, scale: 3.2 },
  { x: 58, y: -266, scale: 2.2 }
];

/** A cut-glass coupe, 200 wide at the rim and 300 tall, with the center of its foot at the origin. */
export function ChampagneCoupe({ placement, colors }: ChampagneCoupeProps): ReactNode {
  const { yellow, foliage, white } = colors;
  return (
    <G transform={formatTransform(placement)}>
      <Path d={STEM_PATH} fill={mixColors(foliage.pale, white, 0.6)} />
      <Path d={STEM_SHADE_PATH} fill={foliage.light} />
      <Path d={BOWL_PATH} fill={foliage.pale} fillOpacity={0.5} stroke={white} strokeWidth={2.5} />
      <Path d={CHAMPAGNE_PATH} fill={yellow.base} />
      <Path d={CHAMPAGNE_SHADE_PATH} fill={yellow.dark} />
      <Path d={FOAM_PATH} fill={yellow.pale} />
      <RoundStroke d={buildSymmetricPath(FACETS_PATH)} stroke={yellow.pale} strokeWidth={1.6} />
      <Path d={repeatPath(buildCirclePath(0, 0, 1), BUBBLES)} fill={white} />
      <RoundStroke d={SHEEN_PATH} stroke={white} strokeWidth={4} strokeOpacity={0.8} />
      <RoundStroke d={GILDING_PATH} stroke={yellow.base} strokeWidth={5} />
    </G>
  );
}
