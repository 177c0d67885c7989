import * as fc from "fast-check";
import { expect, it } from "vitest";

import { createEditSession, reduceEditSession, TYPING_BURST_TIMEOUT_MS } from "./editSession";
import { setPhoto } from "./setPhoto";
import {
  addSticker,
  deleteSticker,
  duplicateSticker,
  reorderSticker,
  setStickerTransform
} from "./stickerEdits";
import {
  editableFieldArbitraries,
  PROPERTY_SEED,
  stickerTransformArbitraries
} from "../../../test/support/arbitraries";
import { createTestCard } from "../../../test/support/testCards";
import { setAdditionalRecipients } from "../recipients/recipientList";

const UNDO = { type: "undo" };
const REDO = { type: "redo" };

function runActions(actions, session = createEditSession(createTestCard())) {
  return actions.reduce(reduceEditSession, session);
}

function createUpdate(changes) {
  return { type: "edit", edit: (card) => ({ ...card, ...changes }) };
}

function createKeystroke(field, text, timestampMs) {
  return { ...createUpdate({ [field]: text }), keystroke: { field, timestampMs } };
}

it("clears redoStack when an edit is committed", () => {
  expect(
    runActions([createUpdate({ sender: "A" }), UNDO, createUpdate({ sender: "B" })]).redoStack
  ).toEqual([]);
});

it("records nothing for an edit that changes nothing", () => {
  expect(
    runActions([createUpdate({ photoTransform: { x: 0, y: 0, scale: 1 } })]).undoStack
  ).toEqual([]);
});

it("keeps the 50 most recent snapshots", () => {
  const edits = Array.from({ length: 60 }, (_, index) =>
    createUpdate({ sender: `Edit ${index + 1}` })
  );
  expect(runActions([...edits, ...Array(60).fill(UNDO)]).card.sender).toBe("Edit 10");
});

it("treats a typing burst as one step", () => {
  expect(
    runActions([createKeystroke("sender", "S", 0), createKeystroke("sender", "Sa", 100), UNDO]).card
      .sender
  ).toBe("");
});

it("starts a new step after a pause", () => {
  expect(
    runActions([
      createKeystroke("sender", "S", 0),
      createKeystroke("sender", "Sa", TYPING_BURST_TIMEOUT_MS + 1),
      UNDO
    ]).card.sender
  ).toBe("S");
});

it("starts a new step in another field", () => {
  expect(
    runActions([createKeystroke("sender", "S", 0), createKeystroke("message", "M", 1), UNDO]).card
      .sender
  ).toBe("S");
});

it("starts a new step after an undo", () => {
  expect(
    runActions([createKeystroke("sender", "S", 0), UNDO, createKeystroke("sender", "J", 1), UNDO])
      .card.sender
  ).toBe("");
});

const getFirstPlacementId = (card) => card.stickers[0]?.id;
const cardEditArbitrary = fc.oneof(
  fc.option(fc.uuid()).map((photoId) => (card) => setPhoto(card, photoId)),
  fc.array(fc.string()).map((names) => (card) => setAdditionalRecipients(card, names)),
  fc.uuid().map((id) => (card) => addSticker(card, { id, stickerId: "heart", x: 0.5, y: 0.5 })),
  fc.uuid().map((id) => (card) => duplicateSticker(card, getFirstPlacementId(card), id)),
  fc
    .record(stickerTransformArbitraries)
    .map((transform) => (card) => setStickerTransform(card, getFirstPlacementId(card), transform)),
  fc.constant((card) => reorderSticker(card, getFirstPlacementId(card), 1)),
  fc.constant((card) => deleteSticker(card, getFirstPlacementId(card)))
);
const editsArbitrary = fc.array(
  fc.oneof(
    cardEditArbitrary.map((edit) => ({ type: "edit", edit })),
    fc.record(editableFieldArbitraries, { requiredKeys: [] }).map(createUpdate),
    fc.string().map((text) => createKeystroke("message", text, 0))
  ),
  { maxLength: 50, size: "max" }
);

it("restores the first card after undoing any sequence of up to 50 edits", () => {
  const property = fc.property(editsArbitrary, (edits) => {
    expect(runActions([...edits, ...edits.map(() => UNDO)]).card).toEqual(createTestCard());
  });
  fc.assert(property, { seed: PROPERTY_SEED });
});

it("restores the last card after undoing and redoing any sequence of up to 50 edits", () => {
  const property = fc.property(editsArbitrary, (edits) => {
    const editedSession = runActions(edits);
    expect(
      runActions([...edits.map(() => UNDO), ...edits.map(() => REDO)], editedSession).card
    ).toEqual(editedSession.card);
  });
  fc.assert(property, { seed: PROPERTY_SEED });
});
