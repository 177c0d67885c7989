import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../../theme/theme";
import { Icon, type IconName } from "../../controls/Icon";
import { IconButton } from "../../controls/IconButton";
import { ThemedText } from "../../controls/ThemedText";
import { Touchable } from "../../controls/Touchable";

type PickerFieldProps = {
  /** In lower case, for example "date". */
  name: string;
  icon: IconName;
  valueText: string | null;
  onOpen: () => void;
  onClear: () => void;
};

export function PickerField({
  name,
  icon,
  valueText,
  onOpen,
  onClear
}: PickerFieldProps): ReactNode {
  const placeholder = `Add a ${name}`;
  return (
    <View style={styles.field}>
      <Touchable
        label={valueText === null ? placeholder : `Change ${name}, ${valueText}`}
        onPress={onOpen}
        style={styles.opener}
      >
        <Icon name={icon} size={20} color="notice" />
        <ThemedText
          color={valueText === null ? "textSecondary" : "textPrimary"}
          style={styles.text}
        >
          {valueText ?? placeholder}
        </ThemedText>
      </Touchable>
      {valueText !== null && (
        <IconButton
          label={`Clear ${name}`}
          icon="close-circle"
          color="textSecondary"
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.paper
  },
  opener: {
    flex: 1,
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.md
  },
  text: { flex: 1 }
});
