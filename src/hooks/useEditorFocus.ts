import { useCallback, useState } from "react";

import {
  focusSelection,
  getSelection,
  INITIAL_FOCUS,
  type EditorFocus
} from "../services/editor/editorFocus";
import type { DecorSection, EditorTab, Selection } from "../types/editor";

export type EditorFocusController = EditorFocus & {
  selection: Selection | null;
  selectTab: (tab: EditorTab) => void;
  selectDecorSection: (decorSection: DecorSection) => void;
  /** Selects an element and opens its control. `null` deselects the sticker. */
  selectElement: (selection: Selection | null) => void;
  /** Selects a sticker and keeps the Decor tab's current section. */
  highlightSticker: (placementId: string) => void;
};

export function useEditorFocus(): EditorFocusController {
  const [focus, setFocus] = useState(INITIAL_FOCUS);
  return {
    ...focus,
    selection: getSelection(focus),
    selectTab: (tab) => setFocus((current) => ({ ...current, tab, inputFocusCount: 0 })),
    selectDecorSection: (decorSection) => setFocus((current) => ({ ...current, decorSection })),
    selectElement: useCallback(
      (selection) => setFocus((current) => focusSelection(current, selection)),
      []
    ),
    highlightSticker: useCallback(
      (placementId) => setFocus((current) => ({ ...current, tab: "decor", placementId })),
      []
    )
  };
}
