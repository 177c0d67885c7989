import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { CardEditor } from "../../../hooks/useEditSession";
import { applyDelta, commitDraft, IDENTITY_DELTA } from "../../../services/editor/manipulation";
import { getCardSize } from "../../../services/layout/cardDimensions";
import { colors, radii, sizes, spacing } from "../../../theme/theme";
import type { GestureTarget, TransformDelta } from "../../../types/editor";
import type { IconName } from "../../controls/Icon";
import { IconButton } from "../../controls/IconButton";

type TransformStep = {
  label: string;
  icon: IconName;
  delta: Partial<TransformDelta>;
  isMirrored?: boolean;
};

const MOVE_STEP = 25;
const SCALE_STEP = 1.2;
const ROTATION_STEP_DEGREES = 15;

const MOVE_STEPS: TransformStep[] = [
  { label: "Move left", icon: "arrow-back", delta: { translation: { x: -MOVE_STEP, y: 0 } } },
  { label: "Move up", icon: "arrow-up", delta: { translation: { x: 0, y: -MOVE_STEP } } },
  { label: "Move down", icon: "arrow-down", delta: { translation: { x: 0, y: MOVE_STEP } } },
  { label: "Move right", icon: "arrow-forward", delta: { translation: { x: MOVE_STEP, y: 0 } } }
];

const PHOTO_STEPS: TransformStep[] = [
  { label: "Zoom out", icon: "remove-circle-outline", delta: { scale: 1 / SCALE_STEP } },
  { label: "Zoom in", icon: "add-circle-outline", delta: { scale: SCALE_STEP } }
];

const STICKER_STEPS: TransformStep[] = [
  { label: "Make smaller", icon: "remove-circle-outline", delta: { scale: 1 / SCALE_STEP } },
  { label: "Make larger", icon: "add-circle-outline", delta: { scale: SCALE_STEP } },
  {
    label: "Rotate left",
    icon: "refresh",
    isMirrored: true,
    delta: { rotation: -ROTATION_STEP_DEGREES }
  },
  { label: "Rotate right", icon: "refresh", delta: { rotation: ROTATION_STEP_DEGREES } }
];

/** The button equivalents of the canvas gestures. */
export function TransformButtons({
  editor,
  target
}: {
  editor: CardEditor;
  target: GestureTarget;
}): ReactNode {
  function applyStep({ delta }: TransformStep): void {
    editor.applyEdit((card) =>
      commitDraft(
        card,
        applyDelta(target, { ...IDENTITY_DELTA, ...delta }, getCardSize(card.sizeKey))
      )
    );
  }

  const stepGroups = [target.kind === "photo" ? PHOTO_STEPS : STICKER_STEPS, MOVE_STEPS];
  return (
    <View style={styles.groups}>
      {stepGroups.map((steps, groupIndex) => (
        <View
          key={groupIndex}
          style={[
            styles.group,
            { flexGrow: steps.length, flexBasis: steps.length * sizes.touchTarget }
          ]}
        >
          {steps.map((step) => (
            <IconButton
              key={step.label}
              label={step.label}
              icon={step.icon}
              onPress={() => applyStep(step)}
              style={[styles.button, step.isMirrored && styles.mirrored]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  group: { flexDirection: "row", borderRadius: radii.md, backgroundColor: colors.background },
  button: { flexGrow: 1 },
  mirrored: { transform: [{ scaleX: -1 }] }
});
