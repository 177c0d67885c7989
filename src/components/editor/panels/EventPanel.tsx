import type { ReactNode } from "react";

import { PickerField } from "./PickerField";
import { MAX_TEXT_LENGTHS } from "../../../data/cardRules";
import { useDeviceLocale } from "../../../hooks/useDeviceLocale";
import type { CardEditor } from "../../../hooks/useEditSession";
import { useIsKeyboardVisible } from "../../../hooks/useIsKeyboardVisible";
import { formatEventDate, formatEventTime } from "../../../services/dates/eventDateTime";
import type { EditorSheetName } from "../../../types/editor";
import { LabeledSection } from "../../controls/LabeledSection";
import { LimitedInput } from "../../controls/LimitedInput";
import { ThemedText } from "../../controls/ThemedText";

type EventPanelProps = { editor: CardEditor; onOpenSheet: (name: EditorSheetName) => void };

export function EventPanel({ editor, onOpenSheet }: EventPanelProps): ReactNode {
  const locale = useDeviceLocale();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { eventDate, eventTime, eventLocation } = editor.card;
  return (
    <>
      <LabeledSection label={isKeyboardVisible ? "Location" : "When and where"} />
      {!isKeyboardVisible && (
        <>
          <PickerField
            name="date"
            icon="calendar-outline"
            valueText={eventDate && formatEventDate(eventDate, locale)}
            onOpen={() => onOpenSheet("date")}
            onClear={() => editor.updateCard({ eventDate: null })}
          />
          <PickerField
            name="time"
            icon="time-outline"
            valueText={eventTime && formatEventTime(eventTime, locale)}
            onOpen={() => onOpenSheet("time")}
            onClear={() => editor.updateCard({ eventTime: null })}
          />
        </>
      )}
      <LimitedInput
        label="Location"
        icon="location-outline"
        placeholder="Add a location"
        value={eventLocation ?? ""}
        maxLength={MAX_TEXT_LENGTHS.eventLocation}
        enterKeyHint="done"
        onChangeText={(text) => editor.typeText("eventLocation", text === "" ? null : text)}
        onClear={() => editor.updateCard({ eventLocation: null })}
        leadingAction={
          <ThemedText variant="caption" color="textSecondary" isCompact>
            Empty details stay hidden.
          </ThemedText>
        }
      />
    </>
  );
}
