import type { ReactNode } from "react";
import { StyleSheet, Switch, View } from "react-native";

import { ThemedText } from "./ThemedText";
import { Touchable } from "./Touchable";
import { colors, spacing } from "../../theme/theme";

type SwitchFieldProps = {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the control; the platform's switch only shows its state. */
export function SwitchField({ label, detail, value, onChange }: SwitchFieldProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <ThemedText variant="bodyStrong">{label}</ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {detail}
        </ThemedText>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.paper}
          trackColor={{ false: colors.inputBorder, true: colors.focus }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  indicator: { pointerEvents: "none" }
});
