import { act, screen } from "@testing-library/react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { ScreenStackItem } from "react-native-screens";

import { createTestCard, createTestPhoto, createTestPlacement } from "../support/testCards";
import { pressControl, readAutosavedCard, renderEditor, settleApp } from "./support/renderApp";

// Stage coordinates. The sticker is 60 points wide, at the center of a 300-point card.
const CARD_CENTER = { x: 198, y: 162 };
const RESIZE_HANDLE = { x: 228, y: 192 };
const DELETE_HANDLE = { x: 168, y: 132 };
const PHOTO_CENTER = { x: 198, y: 102 };

function getGesture(name) {
  const gestures = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  return gestures.find((gesture) => gesture.handlerName === `${name}GestureHandler`);
}

async function fireGesture(name, touchPoint, update = {}, finalState = State.END) {
  const start = {
    ...touchPoint,
    numberOfPointers: name === "Pinch" || name === "Rotation" ? 2 : 1
  };
  const activeEvents = name === "Tap" ? [start] : [start, update];
  await act(async () =>
    fireGestureHandler(getGesture(name), [
      { ...start, state: State.BEGAN },
      ...activeEvents.map((event) => ({ ...event, state: State.ACTIVE })),
      { state: finalState }
    ])
  );
  await settleApp();
}

function renderStickerCard() {
  return renderEditor(createTestCard({ stickers: [createTestPlacement()] }));
}

async function renderSelectedSticker() {
  const library = await renderStickerCard();
  await fireGesture("Tap", CARD_CENTER);
  return library;
}

async function readPlacement(library) {
  return (await readAutosavedCard(library)).stickers[0];
}

it("moves a dragged sticker", async () => {
  const library = await renderStickerCard();
  await fireGesture("Pan", CARD_CENTER, { translationX: 60, translationY: -30 });
  expect(await readPlacement(library)).toMatchObject({
    x: expect.closeTo(0.7),
    y: expect.closeTo(0.4)
  });
});

it("scales the selected sticker with a pinch", async () => {
  const library = await renderSelectedSticker();
  await fireGesture("Pinch", CARD_CENTER, { scale: 1.5 });
  expect((await readPlacement(library)).scale).toBe(1.5);
});

it("rotates the selected sticker with two fingers", async () => {
  const library = await renderSelectedSticker();
  await fireGesture("Rotation", CARD_CENTER, { rotation: Math.PI / 4 });
  expect((await readPlacement(library)).rotation).toBeCloseTo(45);
});

it("scales and rotates with the corner handle", async () => {
  const library = await renderSelectedSticker();
  await fireGesture("Pan", RESIZE_HANDLE, { translationX: -90, translationY: 30 });
  expect(await readPlacement(library)).toMatchObject({
    x: 0.5,
    y: 0.5,
    scale: expect.closeTo(2),
    rotation: 90
  });
});

it("deletes with the delete handle", async () => {
  const library = await renderSelectedSticker();
  await fireGesture("Tap", DELETE_HANDLE);
  expect((await readAutosavedCard(library)).stickers).toEqual([]);
});

it("plays a haptic when a sticker snaps to a center line", async () => {
  const library = await renderStickerCard();
  await fireGesture("Pan", CARD_CENTER, { translationX: 3, translationY: 80 });
  expect(library.calls).toEqual([{ action: "playHaptic" }]);
});

it("discards a gesture that the system cancels", async () => {
  const library = await renderStickerCard();
  await fireGesture("Pan", CARD_CENTER, { translationX: 60, translationY: 0 }, State.CANCELLED);
  expect(await readPlacement(library)).toEqual(createTestPlacement());
});

it("pans the photo no further than its edge", async () => {
  const library = await renderEditor(createTestCard({ photoId: "photo-1" }), [createTestPhoto()]);
  await fireGesture("Pan", PHOTO_CENTER, { translationX: -500, translationY: -500 });
  expect((await readAutosavedCard(library)).photoTransform).toEqual({
    x: 0,
    y: expect.closeTo(1 / 6),
    scale: 1
  });
});

it("opens the field of tapped text", async () => {
  await renderEditor(createTestCard({ sender: "Sam" }));
  await fireGesture("Tap", CARD_CENTER);
  expect(screen.getByRole("radio", { name: "Sender" })).toBeChecked();
});

describe("overlapping pan and pinch", () => {
  async function startGestures() {
    const [pan, pinch] = [getGesture("Pan").handlers, getGesture("Pinch").handlers];
    await act(async () => {
      pan.onBegin(CARD_CENTER);
      pan.onStart({ numberOfPointers: 1 });
      pan.onUpdate({ translationX: 40, translationY: 40 });
      pinch.onStart({ numberOfPointers: 2 });
      pinch.onUpdate({ scale: 2 });
      pinch.onEnd({}, true);
    });
    await settleApp();
  }

  it("cause no React render before the release", async () => {
    const { onRender } = await renderStickerCard();
    onRender.mockClear();
    await startGestures();
    expect(onRender).not.toHaveBeenCalled();
  });

  it("are one undo step", async () => {
    const library = await renderStickerCard();
    await startGestures();
    await act(async () => getGesture("Pan").handlers.onEnd({}, true));
    expect((await readPlacement(library)).scale).toBe(2);

    await pressControl("Undo");

    expect(await readPlacement(library)).toEqual(createTestPlacement());
  });
});

it.each([
  ["Move right", { x: 0.525 }],
  ["Make larger", { scale: 1.2 }],
  ["Rotate left", { rotation: 345 }]
])("offers %s as a button", async (label, expectedChange) => {
  const library = await renderSelectedSticker();
  await pressControl(label);
  expect(await readPlacement(library)).toEqual(createTestPlacement(expectedChange));
});

it("opens the heading when a card without text is tapped", async () => {
  await renderEditor(createTestCard());
  await pressControl("Style", "tab");
  await fireGesture("Tap", CARD_CENTER);
  expect(screen.getByRole("radio", { name: "Heading" })).toBeChecked();
});

it("disables swipe-back on the Editor", async () => {
  await renderStickerCard();
  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled).toBe(false);
});
