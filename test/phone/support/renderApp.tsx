import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";

import { App } from "../../../App";
import { createTestLibrary } from "../../support/testLibrary";

/** Every view is told that it has this size. A square card is then 300 points wide, at (48, 12). */
const VIEW_LAYOUT = { x: 0, y: 0, width: 396, height: 324 };
const SETTLE_STEP_COUNT = 12;
const FRAME_DURATION_MS = 17;

const notifiedViews = new WeakSet();
let lastPressTimeStamp = 0;

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }));

/** Sends the layout and image load events that a phone sends to newly mounted views. */
function emitMountEvents() {
  const newViews = screen.UNSAFE_root.findAll(
    (view) => typeof view.type === "string" && !notifiedViews.has(view)
  );
  for (const view of newViews) {
    notifiedViews.add(view);
    view.props.onLayout?.({ nativeEvent: { layout: VIEW_LAYOUT }, persist: jest.fn() });
    view.props.onLoad?.();
  }
}

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs a few frames, in all well under the autosave delay. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(async () => emitMountEvents());
    await advanceTime(FRAME_DURATION_MS);
  }
}

/** Returns a mock that is called for each React commit. */
export async function renderApp({ adapters }) {
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App adapters={adapters} />
    </Profiler>
  );
  await settleApp();
  return onRender;
}

/** Presses are a second apart, so none is ignored as part of a double tap. */
export function firePress(element) {
  lastPressTimeStamp += 1000;
  fireEvent.press(element, { timeStamp: lastPressTimeStamp, nativeEvent: { pageX: 0, pageY: 0 } });
}

export async function pressControl(name, role = "button") {
  firePress(screen.getByRole(role, { name }));
  await settleApp();
}

export async function typeText(label, text) {
  fireEvent.changeText(getInput(label), text);
  await settleApp();
}

function getInput(label) {
  return screen.getAllByLabelText(label).find((element) => element.type === "TextInput");
}

export async function renderEditor(card, photos = []) {
  const library = await createTestLibrary([card], photos);
  const onRender = await renderApp(library);
  await pressControl(/, Edited/);
  return { ...library, onRender };
}

/** Waits for autosave, then returns the stored card. */
export async function readAutosavedCard({ repository }) {
  await advanceTime(1000);
  return (await repository.getCard("card-1")).card;
}
