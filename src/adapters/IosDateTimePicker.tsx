import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { DateTimeSheet } from "../components/editor/sheets/DateTimeSheet";
import { colors } from "../theme/theme";
import type { DateTimePickerProps } from "../types/adapters";

export function IosDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel
}: DateTimePickerProps): ReactNode {
  // The native view reports only changes, so Done is what makes `initialValue` selectable.
  const [value, setValue] = useState(initialValue);
  return (
    <DateTimeSheet mode={mode} onDone={() => onConfirm(value)} onClose={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={value}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
        themeVariant="light"
        accentColor={colors.focus}
        style={styles.picker}
      />
    </DateTimeSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" }
});
