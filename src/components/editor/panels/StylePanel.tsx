import { capitalize } from "es-toolkit/string";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { AlignmentIcon } from "./AlignmentIcon";
import { PaletteSwatch } from "./PaletteSwatch";
import { ALIGNMENTS, SPACINGS } from "../../../data/cardRules";
import { getPalette, palettes } from "../../../data/palettes";
import { typeStyles } from "../../../data/typeStyles";
import type { CardEditor } from "../../../hooks/useEditSession";
import { colors, sizes, spacing } from "../../../theme/theme";
import { LabeledSection } from "../../controls/LabeledSection";
import { OptionTile } from "../../controls/OptionTile";
import { SegmentedControl } from "../../controls/SegmentedControl";

const ALIGNMENT_OPTIONS = ALIGNMENTS.map((value) => ({ value, label: `Align ${value}` }));
const SPACING_OPTIONS = SPACINGS.map((value) => ({ value, label: capitalize(value) }));
const SPECIMEN_FONT_SIZE = 18;

export function StylePanel({ editor: { card, updateCard } }: { editor: CardEditor }): ReactNode {
  return (
    <>
      <LabeledSection label={`Palette · ${getPalette(card.paletteId).name}`}>
        <View role="radiogroup" aria-label="Palette" style={styles.swatches}>
          {palettes.map((palette) => (
            <PaletteSwatch
              key={palette.id}
              palette={palette}
              isSelected={palette.id === card.paletteId}
              onPress={() => updateCard({ paletteId: palette.id })}
            />
          ))}
        </View>
      </LabeledSection>
      <LabeledSection label="Type">
        <View role="radiogroup" aria-label="Type style" style={styles.row}>
          {typeStyles.map(({ id, name, headingFont, headingScale }) => (
            <OptionTile
              key={id}
              label={name}
              isSelected={id === card.typeStyleId}
              onPress={() => updateCard({ typeStyleId: id })}
              style={styles.specimenTile}
            >
              <Text
                allowFontScaling={false}
                style={[
                  styles.specimen,
                  { fontFamily: headingFont, fontSize: SPECIMEN_FONT_SIZE * headingScale }
                ]}
              >
                {name}
              </Text>
            </OptionTile>
          ))}
        </View>
      </LabeledSection>
      <View style={styles.row}>
        <LabeledSection label="Align" style={styles.alignment}>
          <SegmentedControl
            label="Alignment"
            options={ALIGNMENT_OPTIONS}
            value={card.alignment}
            onChange={(alignment) => updateCard({ alignment })}
            renderIcon={(alignment) => <AlignmentIcon alignment={alignment} />}
          />
        </LabeledSection>
        <LabeledSection label="Spacing" style={styles.lineSpacing}>
          <SegmentedControl
            label="Line spacing"
            options={SPACING_OPTIONS}
            value={card.spacing}
            onChange={(value) => updateCard({ spacing: value })}
          />
        </LabeledSection>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", justifyContent: "space-between" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  specimenTile: { flex: 1 },
  specimen: {
    alignSelf: "stretch",
    textAlign: "center",
    color: colors.textPrimary,
    includeFontPadding: false
  },
  alignment: { flexGrow: 1, flexBasis: 3 * sizes.touchTarget },
  lineSpacing: { flexGrow: 2, flexBasis: 180 }
});
