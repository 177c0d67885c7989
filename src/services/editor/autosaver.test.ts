import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createAutosaver } from "./autosaver";
import { createTestCard } from "../../../test/support/testCards";

const [storedCard, firstEdit, secondEdit] = ["", "A", "AB"].map((message) =>
  createTestCard({ message })
);

function createTestAutosaver() {
  const saveCard = vi.fn().mockResolvedValue();
  const onStatusChange = vi.fn();
  return { ...createAutosaver({ storedCard, saveCard, onStatusChange }), saveCard, onStatusChange };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it("saves once, 1 second after the last change", async () => {
  const { scheduleSave, saveCard } = createTestAutosaver();
  scheduleSave(firstEdit);
  await vi.advanceTimersByTimeAsync(999);
  scheduleSave(secondEdit);
  await vi.advanceTimersByTimeAsync(1000);
  expect(saveCard.mock.calls).toEqual([[secondEdit]]);
});

it("writes nothing for an unchanged card", async () => {
  const { scheduleSave, flush, saveCard } = createTestAutosaver();
  scheduleSave(storedCard);
  await flush();
  expect(saveCard).not.toHaveBeenCalled();
});

it("also saves an edit that arrives during a flush", async () => {
  const { scheduleSave, flush, saveCard } = createTestAutosaver();
  saveCard.mockImplementationOnce(async () => scheduleSave(secondEdit));
  scheduleSave(firstEdit);
  await flush();
  expect(saveCard.mock.calls).toEqual([[firstEdit], [secondEdit]]);
});

it("reports a failed save", async () => {
  const { scheduleSave, flush, saveCard, onStatusChange } = createTestAutosaver();
  saveCard.mockRejectedValue(new Error("disk is full"));
  scheduleSave(firstEdit);
  expect(await flush()).toBe(false);
  expect(onStatusChange).toHaveBeenLastCalledWith("failed");
});

it("retries a failed save on the next flush", async () => {
  const { scheduleSave, flush, saveCard } = createTestAutosaver();
  saveCard.mockRejectedValueOnce(new Error("disk is full"));
  scheduleSave(firstEdit);
  await flush();
  await flush();
  expect(saveCard.mock.calls).toEqual([[firstEdit], [firstEdit]]);
});
