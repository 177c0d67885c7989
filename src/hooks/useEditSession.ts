import { useCallback, useEffect, useLayoutEffect, useReducer, useState } from "react";

import { useAdapters } from "./useAdapters";
import { useAppStateChange } from "./useAppStateChange";
import { useRepository } from "./useRepository";
import { createAutosaver, type SaveStatus } from "../services/editor/autosaver";
import {
  createEditSession,
  reduceEditSession,
  type CardEdit
} from "../services/editor/editSession";
import { cleanUpLibrary } from "../services/library/cleanUpLibrary";
import type { Card, TextField } from "../types/card";

export type CardEditor = {
  card: Card;
  applyEdit: (edit: CardEdit) => void;
  updateCard: (changes: Partial<Card>) => void;
  /** Consecutive calls for one field are one undo step. */
  typeText: <Field extends TextField | "eventLocation">(field: Field, value: Card[Field]) => void;
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
  saveStatus: SaveStatus;
  /** Resolves to whether the current card is stored. */
  flushAutosave: () => Promise<boolean>;
};

/** Holds the card and its undo history for one visit to the Editor, and autosaves it. */
export function useEditSession(storedCard: Card): CardEditor {
  const adapters = useAdapters();
  const repository = useRepository();
  const [{ card, undoStack, redoStack }, dispatch] = useReducer(
    reduceEditSession,
    storedCard,
    createEditSession
  );
  const [saveStatus, setSaveStatus] = useState<SaveStatus>("saved");
  const [autosaver] = useState(() =>
    createAutosaver({
      storedCard,
      saveCard: (editedCard) =>
        repository.saveCards([{ ...editedCard, updatedAt: new Date().toISOString() }]),
      onStatusChange: setSaveStatus
    })
  );

  // A layout effect runs before any later event, so an immediate flush sees this card.
  useLayoutEffect(() => autosaver.scheduleSave(card), [autosaver, card]);

  useAppStateChange(() => void autosaver.flush());

  useEffect(() => {
    async function closeSession(): Promise<void> {
      await autosaver.flush();
      await cleanUpLibrary(repository, adapters);
    }
    return () => void closeSession();
  }, [autosaver, repository, adapters]);

  const applyEdit = useCallback((edit: CardEdit) => dispatch({ type: "edit", edit }), []);

  return {
    card,
    applyEdit,
    updateCard: (changes) => applyEdit((current) => ({ ...current, ...changes })),
    typeText: (field, value) =>
      dispatch({
        type: "edit",
        edit: (current) => ({ ...current, [field]: value }),
        keystroke: { field, timestampMs: Date.now() }
      }),
    canUndo: undoStack.length > 0,
    canRedo: redoStack.length > 0,
    undoEdit: () => dispatch({ type: "undo" }),
    redoEdit: () => dispatch({ type: "redo" }),
    saveStatus,
    flushAutosave: autosaver.flush
  };
}
