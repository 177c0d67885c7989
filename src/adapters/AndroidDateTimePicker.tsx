import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

import type { DateTimePickerProps } from "../types/adapters";

/** Opens the system dialog once, on mount. */
export function AndroidDateTimePicker({
  mode,
  initialValue,
  uses24HourClock,
  onConfirm,
  onCancel
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      is24Hour: uses24HourClock ?? undefined,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss: onCancel,
      onError: onCancel
    })
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}
