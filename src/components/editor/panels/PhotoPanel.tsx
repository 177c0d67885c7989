import { isEqual } from "es-toolkit/predicate";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AddPhotoTile } from "./AddPhotoTile";
import { ToolButton } from "./ToolButton";
import { TransformButtons } from "./TransformButtons";
import { DEFAULT_PHOTO_TRANSFORM } from "../../../data/cardRules";
import type { CardPhoto } from "../../../hooks/useCardPhoto";
import type { CardEditor } from "../../../hooks/useEditSession";
import { spacing } from "../../../theme/theme";
import type { ScenePhoto } from "../../../types/scene";
import { ButtonRow } from "../../controls/ButtonRow";
import { LabeledSection } from "../../controls/LabeledSection";
import { ThemedText } from "../../controls/ThemedText";

type PhotoPanelProps = { editor: CardEditor; cardPhoto: CardPhoto; photo: ScenePhoto | null };

export function PhotoPanel({ editor, cardPhoto, photo }: PhotoPanelProps): ReactNode {
  const { pickPhoto, removePhoto } = cardPhoto;
  if (photo === null) {
    return <AddPhotoTile onPress={pickPhoto} />;
  }
  return (
    <View style={styles.content}>
      <LabeledSection label="Zoom and position">
        <TransformButtons editor={editor} target={{ kind: "photo", photo }} />
        <ThemedText variant="caption" color="textSecondary">
          Or drag and pinch the photo on the card.
        </ThemedText>
      </LabeledSection>
      <ButtonRow>
        <ToolButton
          label="Replace photo"
          icon="images-outline"

          onPress={pickPhoto}
        />
        <ToolButton
          label="Reset crop"
          icon="crop-outline"
          disabled={isEqual(photo.transform, DEFAULT_PHOTO_TRANSFORM)}
          onPress={() => editor.updateCard({ photoTransform: DEFAULT_PHOTO_TRANSFORM })}
        />
        <ToolButton label="Remove photo" icon="trash-outline" isDestructive onPress={removePhoto} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.lg }
});
