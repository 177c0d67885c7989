import type { ReactNode } from "react";

import { useAdapters } from "../../../hooks/useAdapters";
import { useDeviceLocale } from "../../../hooks/useDeviceLocale";
import {
  parseEventDate,
  parseEventTime,
  serializeEventDate,
  serializeEventTime
} from "../../../services/dates/eventDateTime";
import type { Card } from "../../../types/card";

const DEFAULT_EVENT_TIME = "18:00";

type EventPickerProps = {
  mode: "date" | "time";
  card: Card;
  onPick: (changes: Partial<Card>) => void;
  onCancel: () => void;
};

export function EventPicker({ mode, card, onPick, onCancel }: EventPickerProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const { uses24HourClock } = useDeviceLocale();
  const sharedProps = { mode, uses24HourClock, onCancel };
  return mode === "date" ? (
    <DateTimePicker
      {...sharedProps}
      initialValue={card.eventDate === null ? new Date() : parseEventDate(card.eventDate)}
      onConfirm={(date) => onPick({ eventDate: serializeEventDate(date) })}
    />
  ) : (
    <DateTimePicker
      {...sharedProps}
      initialValue={parseEventTime(card.eventTime ?? DEFAULT_EVENT_TIME)}
      onConfirm={(date) => onPick({ eventTime: serializeEventTime(date) })}
    />
  );
}
