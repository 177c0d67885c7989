import { blankTemplate } from "../../src/data/designs/blankTemplate";
import { createCard } from "../../src/services/cards/createCard";

export const TEST_LOCALE = { languageTag: "en-US", regionCode: "US", uses24HourClock: false };
export const TEST_NOW = new Date("2027-01-08T12:00:00.000Z");

export function createTestCard(overrides = {}, template = blankTemplate) {
  const card = createCard(template, { id: "card-1", now: TEST_NOW, locale: TEST_LOCALE });
  return { ...card, ...overrides };
}

export function createTestPlacement(overrides = {}) {
  return {
    id: "placement-1",
    cardId: "card-1",
    stickerId: "heart",
    x: 0.5,
    y: 0.5,
    scale: 1,
    rotation: 0,
    z: 0,
    ...overrides
  };
}

export function createTestPhoto({ id = "photo-1", ...overrides } = {}) {
  return {
    id,
    localPath: `photos/${id}.jpg`,
    width: 4000,
    height: 3000,
    mime: "image/jpeg",
    createdAt: TEST_NOW.toISOString(),
    ...overrides
  };
}

export function createTrashedCard(overrides = {}) {
  return createTestCard({ status: "trashed", trashedAt: TEST_NOW.toISOString(), ...overrides });
}

export function createTestCards(count) {
  return Array.from({ length: count }, (_, index) =>
    createTestCard({ id: `card-${index}`, title: `Card ${index}` })
  );
}

export function createExportRequest(cardOverrides = {}, optionOverrides = {}, photo = null) {
  const options = {
    format: "png",
    sizeKey: "square",
    layoutKey: "cardOnly",
    paperKey: "a4",
    isInsideBlank: false
  };
  return {
    card: createTestCard(cardOverrides),
    photo,
    locale: TEST_LOCALE,
    options: { ...options, ...optionOverrides }
  };
}
