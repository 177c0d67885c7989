import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { outputSizes } from "../../data/outputSizes";
import { PRINT_LAYOUTS } from "../../data/printLayouts";
import type { ExportPreview } from "../../hooks/useExportPreview";
import { describeOutput } from "../../services/export/describeOutput";
import { spacing } from "../../theme/theme";
import type { ChoiceOption } from "../../types/controls";
import type { ExportFormat } from "../../types/export";
import { BottomPanel } from "../controls/BottomPanel";
import { Button } from "../controls/Button";
import { ChipGroup } from "../controls/ChipGroup";
import { Notice } from "../controls/Notice";
import { SegmentedControl } from "../controls/SegmentedControl";
import { SummaryRow } from "../controls/SummaryRow";

const FORMAT_OPTIONS: ChoiceOption<ExportFormat>[] = [
  { value: "png", label: "PNG · to send" },
  { value: "pdf", label: "PDF · to print" }
];
const SIZE_OPTIONS = outputSizes.map(({ key, name }) => ({ value: key, label: name }));

type ExportPanelProps = {
  preview: ExportPreview;
  onChooseLayout: () => void;
  onPrint: () => void;
  onExport: () => void;
};

export function ExportPanel({
  preview: {
    request: { options },
    updateOptions,
    warnings,
    plannedFiles
  },
  onChooseLayout,
  onPrint,
  onExport
}: ExportPanelProps): ReactNode {
  const { dimensions, notes } = describeOutput(options);
  const isPdf = options.format === "pdf";
  const layoutName = PRINT_LAYOUTS[options.layoutKey].name;
  return (
    <BottomPanel>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {warnings.map((warning) => (
          <Notice key={warning.title} {...warning} />
        ))}
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={options.format}
          onChange={(format) => updateOptions({ format })}
        />
        <ChipGroup
          label="Size"
          options={SIZE_OPTIONS}
          value={options.sizeKey}
          onChange={(sizeKey) => updateOptions({ sizeKey })}
        />
        <View style={styles.summary}>
          <View style={styles.dimensions}>
            <SummaryRow
              icon={isPdf ? "print-outline" : "image-outline"}
              title={dimensions}
              titleVariant="heading"
              details={notes}
            />
          </View>
          {isPdf && (
            <Button
              label={`Print layout: ${layoutName}`}
              text={layoutName}
              icon="grid-outline"
              variant="plain"
              isCompact
              onPress={onChooseLayout}
            />
          )}
        </View>
      </ScrollView>
      <View style={styles.buttons}>
        {isPdf && (
          <Button
            label={plannedFiles.length === 1 ? "Print" : "Print this one"}
            variant="secondary"
            onPress={onPrint}
            style={styles.printButton}
          />
        )}
        <Button
          label={plannedFiles.length === 1 ? "Export" : `Export ${plannedFiles.length} files`}
          onPress={onExport}
          style={styles.exportButton}
        />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
  summary: {
    minHeight: 64,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center"
  },
  dimensions: { flexGrow: 1, flexBasis: 230 },
  buttons: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md
  },
  printButton: { flexGrow: 1, flexShrink: 1 },
  exportButton: { flexGrow: 4, flexShrink: 1 }
});
