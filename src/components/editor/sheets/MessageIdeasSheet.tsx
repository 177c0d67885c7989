import { capitalize } from "es-toolkit/string";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { getDefaultOccasion, getOccasion, listTones, occasions } from "../../../data/messageIdeas";
import { colors, radii, spacing } from "../../../theme/theme";
import type { MessageTone } from "../../../types/catalog";
import { ChipGroup } from "../../controls/ChipGroup";
import { SegmentedControl } from "../../controls/SegmentedControl";
import { Sheet } from "../../controls/Sheet";
import { ThemedText } from "../../controls/ThemedText";
import { Touchable } from "../../controls/Touchable";

const OCCASION_OPTIONS = occasions.map(({ id, name }) => ({ value: id, label: name }));

type MessageIdeasSheetProps = {
  designId: string | null;
  onChoose: (message: string) => void;
  onClose: () => void;
};

export function MessageIdeasSheet({
  designId,
  onChoose,
  onClose
}: MessageIdeasSheetProps): ReactNode {
  const [occasion, setOccasion] = useState(() => getDefaultOccasion(designId));
  const [chosenTone, setChosenTone] = useState<MessageTone>("warm");
  const tones = listTones(occasion);
  const tone = tones.includes(chosenTone) ? chosenTone : "warm";

  const toolbar = (
    <>
      <ChipGroup
        label="Occasion"
        options={OCCASION_OPTIONS}
        value={occasion.id}
        onChange={(id) => setOccasion(getOccasion(id))}
      />
      <SegmentedControl
        label="Tone"
        options={tones.map((value) => ({ value, label: capitalize(value) }))}
        value={tone}
        onChange={setChosenTone}
      />
    </>
  );
  return (
    <Sheet title="Need ideas?" onClose={onClose} toolbar={toolbar} hasFixedHeight>
      {occasion.messages[tone].map((message) => (
        <Touchable
          key={message}
          label={message}
          accessibilityHint="Uses this message"
          onPress={() => onChoose(message)}
          style={styles.idea}
        >
          <ThemedText variant="quotation">{message}</ThemedText>
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  idea: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background
  }
});
