import type { ReactNode } from "react";
import { Circle, Path, Svg } from "react-native-svg";

import { colors, sizes } from "../../../theme/theme";
import type { Palette } from "../../../types/catalog";
import { Touchable } from "../../controls/Touchable";

/** A sixth of the swatch, clockwise from the top. */
const SECTOR_PATH = "M0 0V-17A17 17 0 0 1 14.72 -8.5Z";

type PaletteSwatchProps = { palette: Palette; isSelected: boolean; onPress: () => void };

export function PaletteSwatch({ palette, isSelected, onPress }: PaletteSwatchProps): ReactNode {
  return (
    <Touchable role="radio" label={palette.name} aria-checked={isSelected} onPress={onPress}>
      <Svg width={sizes.touchTarget} height={sizes.touchTarget} viewBox="-22 -22 44 44">
        <Circle r={17} fill={palette.background} />
        {[palette.primary, palette.accent, palette.secondary].map((color, index) => (
          <Path key={color} d={SECTOR_PATH} fill={color} transform={`rotate(${60 * index})`} />
        ))}
        <Circle r={17} fill="none" stroke={colors.textPrimary} strokeOpacity={0.18} />
        {isSelected && <Circle r={20.75} fill="none" stroke={colors.focus} strokeWidth={2} />}
      </Svg>
    </Touchable>
  );
}
