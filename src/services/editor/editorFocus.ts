import type { TextField } from "../../types/card";
import type { DecorSection, EditorTab, Selection } from "../../types/editor";

/** Which control and element the Editor shows as active. It is not part of the undo history. */
export type EditorFocus = {
  tab: EditorTab;
  textField: TextField;
  /** Increases each time the text input should take the keyboard focus. */
  inputFocusCount: number;
  decorSection: DecorSection;
  placementId: string | null;
};

export const INITIAL_FOCUS: EditorFocus = {
  tab: "text",
  textField: "heading",
  inputFocusCount: 0,
  decorSection: "stickers",
  placementId: null
};

export function focusSelection(focus: EditorFocus, selection: Selection | null): EditorFocus {
  if (selection === null) {
    return { ...focus, placementId: null };
  }
  switch (selection.kind) {
    case "photo":
      return { ...focus, tab: "photo" };
    case "sticker":
      return {
        ...focus,
        tab: "decor",
        decorSection: "arrange",
        placementId: selection.placementId
      };
    case "text":
      return selection.field === "event"
        ? { ...focus, tab: "event" }
        : {
            ...focus,
            tab: "text",
            textField: selection.field,
            inputFocusCount: focus.inputFocusCount + 1
          };
  }
}

/** Returns the element that the canvas outlines. */
export function getSelection({ tab, textField, placementId }: EditorFocus): Selection | null {
  switch (tab) {
    case "text":
      return { kind: "text", field: textField };
    case "event":
      return { kind: "text", field: "event" };
    case "photo":
      return { kind: "photo" };
    case "decor":
      return placementId === null ? null : { kind: "sticker", placementId };
    case "style":
    case "size":
      return null;
  }
}
