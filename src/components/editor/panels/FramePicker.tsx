import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { frames } from "../../../data/frames";
import { shadows, spacing } from "../../../theme/theme";
import type { Palette } from "../../../types/catalog";
import { FrameLayer } from "../../canvas/FrameLayer";
import { OptionTile } from "../../controls/OptionTile";
import { ScrollRow } from "../../controls/ScrollRow";
import { ThemedText } from "../../controls/ThemedText";

const FRAME_OPTIONS = [{ id: null, name: "No frame" }, ...frames];

type FramePickerProps = {
  frameId: string | null;
  palette: Palette;
  onChange: (frameId: string | null) => void;
};

export function FramePicker({ frameId, palette, onChange }: FramePickerProps): ReactNode {
  return (
    <ScrollRow role="radiogroup" aria-label="Frame">
      {FRAME_OPTIONS.map(({ id, name }) => (
        <OptionTile
          key={name}
          label={name}
          isSelected={id === frameId}
          onPress={() => onChange(id)}
          style={styles.tile}
        >
          <View style={[styles.miniature, { backgroundColor: palette.background }]}>
            <FrameLayer frameId={id} sizeKey="portrait" palette={palette} />
          </View>
          <ThemedText variant="caption" isCompact>
            {name}
          </ThemedText>
        </OptionTile>
      ))}
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, marginTop: spacing.xs, padding: spacing.sm },
  miniature: { ...shadows.control, width: 80, height: 100 }
});
