import { useState, type ReactNode } from "react";

import { DateTimeSheet } from "../../src/components/editor/sheets/DateTimeSheet";
import {
  parseEventDate,
  parseEventTime,
  serializeEventDate,
  serializeEventTime
} from "../../src/services/dates/eventDateTime";
import type { DateTimePickerProps } from "../../src/types/adapters";

const CODECS = {
  date: { serializeValue: serializeEventDate, parseValue: parseEventDate },
  time: { serializeValue: serializeEventTime, parseValue: parseEventTime }
};

export function BrowserDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel
}: DateTimePickerProps): ReactNode {
  const { serializeValue, parseValue } = CODECS[mode];
  const [text, setText] = useState(serializeValue(initialValue));
  return (
    <DateTimeSheet
      mode={mode}
      onDone={() => (text === "" ? onCancel() : onConfirm(parseValue(text)))}
      onClose={onCancel}
    >
      <input
        type={mode}
        aria-label={mode}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 12, font: "18px Nunito-SemiBold", borderRadius: 12, borderWidth: 1 }}
      />
    </DateTimeSheet>
  );
}
