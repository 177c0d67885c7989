import { isEqual } from "es-toolkit/predicate";

import type { Card } from "../../types/card";

const MAX_HISTORY_LENGTH = 50;
/** A longer pause between keystrokes starts a new undo step. */
export const TYPING_BURST_TIMEOUT_MS = 1500;

/** A pure function from the current card to the edited card. */
export type CardEdit = (card: Card) => Card;

type Keystroke = { field: keyof Card; timestampMs: number };

type EditSession = {
  card: Card;
  undoStack: Card[];
  redoStack: Card[];
  lastKeystroke?: Keystroke;
};

type EditAction =
  { type: "edit"; edit: CardEdit; keystroke?: Keystroke } | { type: "undo" } | { type: "redo" };

export function createEditSession(card: Card): EditSession {
  return { card, undoStack: [], redoStack: [] };
}

function isSameBurst(previous: Keystroke | undefined, next: Keystroke | undefined): boolean {
  return (
    previous !== undefined &&
    previous.field === next?.field &&
    next.timestampMs - previous.timestampMs <= TYPING_BURST_TIMEOUT_MS
  );
}

function commitEdit(
  session: EditSession,
  card: Card,
  keystroke: Keystroke | undefined
): EditSession {
  if (isEqual(card, session.card)) {
    return session;
  }
  const undoStack = isSameBurst(session.lastKeystroke, keystroke)
    ? session.undoStack
    : [...session.undoStack, session.card].slice(-MAX_HISTORY_LENGTH);
  return { card, undoStack, redoStack: [], lastKeystroke: keystroke };
}

export function reduceEditSession(session: EditSession, action: EditAction): EditSession {
  const { card, undoStack, redoStack } = session;
  switch (action.type) {
    case "edit":
      return commitEdit(session, action.edit(card), action.keystroke);
    case "undo": {
      const previousCard = undoStack.at(-1);
      return previousCard
        ? { card: previousCard, undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, card] }
        : session;
    }
    case "redo": {
      const nextCard = redoStack.at(-1);
      return nextCard
        ? { card: nextCard, undoStack: [...undoStack, card], redoStack: redoStack.slice(0, -1) }
        : session;
    }
  }
}
