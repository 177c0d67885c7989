import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FoldingDiagram } from "./FoldingDiagram";
import { PrintLayoutTile } from "./PrintLayoutTile";
import { PRINT_LAYOUTS } from "../../data/printLayouts";
import { describeFinishedSize } from "../../services/export/describeOutput";
import { spacing } from "../../theme/theme";
import type { ChoiceOption } from "../../types/controls";
import type { ExportOptions } from "../../types/export";
import type { PaperKey } from "../../types/print";
import { Button } from "../controls/Button";
import { LabeledSection } from "../controls/LabeledSection";
import { SegmentedControl } from "../controls/SegmentedControl";
import { Sheet } from "../controls/Sheet";
import { SwitchField } from "../controls/SwitchField";
import { ThemedText } from "../controls/ThemedText";

const PAPER_OPTIONS: ChoiceOption<PaperKey>[] = [
  { value: "a4", label: "A4 paper" },
  { value: "letter", label: "Letter paper" }
];

type PrintLayoutSheetProps = {
  options: ExportOptions;
  onChange: (changes: Partial<ExportOptions>) => void;
  onClose: () => void;
};

export function PrintLayoutSheet({ options, onChange, onClose }: PrintLayoutSheetProps): ReactNode {
  return (
    <Sheet
      title="Print layout"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View role="radiogroup" aria-label="Print layout" style={styles.tiles}>
        {Object.values(PRINT_LAYOUTS).map(({ key: layoutKey }) => (
          <PrintLayoutTile
            key={layoutKey}
            options={{ ...options, layoutKey }}
            isSelected={layoutKey === options.layoutKey}
            onPress={() => onChange({ layoutKey })}
          />
        ))}
      </View>
      <ThemedText variant="label" isCentered aria-live="polite">
        {describeFinishedSize(options)}
      </ThemedText>
      {options.layoutKey !== "cardOnly" && (
        <LabeledSection label="In your printer">
          <SegmentedControl
            label="Paper"
            options={PAPER_OPTIONS}
            value={options.paperKey}
            onChange={(paperKey) => onChange({ paperKey })}
          />
        </LabeledSection>
      )}
      {options.layoutKey === "folded" && (
        <>
          <SwitchField
            label="Leave the inside blank"
            detail="For handwriting. Your words stay on the front."
            value={options.isInsideBlank}
            onChange={(isInsideBlank) => onChange({ isInsideBlank })}
          />
          <FoldingDiagram />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: spacing.xs }
});
