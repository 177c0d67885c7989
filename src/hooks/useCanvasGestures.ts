import { useCallback } from "react";
import { Keyboard } from "react-native";
import { Gesture } from "react-native-gesture-handler";

import type { EditorFocusController } from "./useEditorFocus";
import type { CardEditor } from "./useEditSession";
import { useTransformGesture, type TransformGesture } from "./useTransformGesture";
import {
  convertToCardPoint,
  findTapSelection,
  findTouchedHandle,
  type CanvasModel
} from "../services/editor/hitTesting";
import { commitDraft } from "../services/editor/manipulation";
import { deleteSticker } from "../services/editor/stickerEdits";
import type { DraftTransform } from "../types/editor";
import type { Point } from "../types/geometry";
import type { Scene } from "../types/scene";

/** Connects taps and transforms on the canvas to the edit session and the selection. */
export function useCanvasGestures(
  model: CanvasModel,
  scene: Scene,
  { applyEdit }: CardEditor,
  { selectElement, highlightSticker }: EditorFocusController
): TransformGesture {
  const handleCommit = useCallback(
    (draft: DraftTransform) => {
      applyEdit((card) => commitDraft(card, draft));
      if (draft.kind === "sticker") {
        highlightSticker(draft.placementId);
      } else {
        selectElement({ kind: "photo" });
      }
    },
    [applyEdit, highlightSticker, selectElement]
  );
  const transform = useTransformGesture(model, handleCommit);

  function handleTap(stagePoint: Point): void {
    const point = convertToCardPoint(model, stagePoint);
    const { selectedSticker } = model;
    if (selectedSticker && findTouchedHandle(model, point, "delete")) {
      applyEdit((card) => deleteSticker(card, selectedSticker.id));
      return;
    }
    const selection = findTapSelection(model, scene.textBlocks, point);
    selectElement(selection);
    if (selection?.kind !== "text") {
      Keyboard.dismiss();
    }
  }

  const tap = Gesture.Tap().runOnJS(true).onStart(handleTap);
  return { ...transform, gesture: Gesture.Race(transform.gesture, tap) };
}
