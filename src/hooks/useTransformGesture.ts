import { useEffect } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useAdapters } from "./useAdapters";
import {
  convertToCardPoint,
  findGestureTarget,
  type CanvasModel
} from "../services/editor/hitTesting";
import { applyDelta, IDENTITY_DELTA } from "../services/editor/manipulation";
import { hasNewGuide, NO_GUIDES, snapSticker } from "../services/editor/snapping";
import { scaleSize } from "../services/geometry/rects";
import { convertRadiansToDegrees } from "../services/geometry/rotation";
import type { DraftTransform, GestureTarget, SnapGuides, TransformDelta } from "../types/editor";
import type { Point } from "../types/geometry";

export type DraftValue = SharedValue<DraftTransform | null>;

export type TransformGesture = {
  gesture: ComposedGesture;
  draft: DraftValue;
  guides: SharedValue<SnapGuides>;
};

/**
 * Drags, scales and rotates a sticker or the photo on the UI thread. Pan, pinch and rotation
 * overlap; `onCommit` is called once, when the last one ends.
 */
export function useTransformGesture(
  model: CanvasModel,
  onCommit: (draft: DraftTransform) => void
): TransformGesture {
  const { playHaptic } = useAdapters();
  const touchPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const activeCount = useSharedValue(0);
  const target = useSharedValue<GestureTarget | null>(null);
  const delta = useSharedValue(IDENTITY_DELTA);
  const draft = useSharedValue<DraftTransform | null>(null);
  const guides = useSharedValue(NO_GUIDES);

  // The draft is cleared only when the committed card arrives, so no stale transform renders.
  useEffect(() => draft.set(null), [draft, model]);

  function handleStart({ numberOfPointers }: { numberOfPointers: number }): void {
    "worklet";
    if (activeCount.get() === 0 || target.get() === null) {
      target.set(findGestureTarget(model, touchPoint.get(), numberOfPointers));
      delta.set(IDENTITY_DELTA);
      draft.set(null);
    }
    activeCount.set(activeCount.get() + 1);
  }

  function handleChange(change: Partial<TransformDelta>): void {
    "worklet";
    const currentTarget = target.get();
    if (currentTarget === null) {
      return;
    }
    delta.set({ ...delta.get(), ...change });
    const nextDraft = applyDelta(currentTarget, delta.get(), model.cardSize);
    if (currentTarget.kind === "photo" || nextDraft.kind === "photo") {
      draft.set(nextDraft);
      return;
    }
    const snapped = snapSticker(
      currentTarget.placement,
      nextDraft.transform,
      scaleSize(model.cardSize, model.unitSize)
    );
    if (hasNewGuide(guides.get(), snapped.guides)) {
      scheduleOnRN(playHaptic);
    }
    guides.set(snapped.guides);
    draft.set({ ...nextDraft, transform: snapped.transform });
  }

  function handleEnd(_event: unknown, isSuccessful: boolean): void {
    "worklet";
    activeCount.set(activeCount.get() - 1);
    if (activeCount.get() > 0) {
      return;
    }
    guides.set(NO_GUIDES);
    const finalDraft = draft.get();
    if (isSuccessful && finalDraft !== null) {
      scheduleOnRN(onCommit, finalDraft);
    } else {
      draft.set(null);
    }
  }

  const pan = Gesture.Pan()
    .minDistance(4)
    .averageTouches(true)
    .onBegin((event) => touchPoint.set(convertToCardPoint(model, event)))
    .onStart(handleStart)
    .onUpdate(({ translationX, translationY }) =>
      handleChange({
        translation: { x: translationX / model.unitSize, y: translationY / model.unitSize }
      })
    )
    .onEnd(handleEnd);
  const pinch = Gesture.Pinch()
    .onStart(handleStart)
    .onUpdate(({ scale }) => handleChange({ scale }))
    .onEnd(handleEnd);
  const rotation = Gesture.Rotation()
    .onStart(handleStart)
    .onUpdate((event) => handleChange({ rotation: convertRadiansToDegrees(event.rotation) }))
    .onEnd(handleEnd);

  return { gesture: Gesture.Simultaneous(pan, pinch, rotation), draft, guides };
}
