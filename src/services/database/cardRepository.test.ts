import { describe, expect, it } from "vitest";

import {
  createTestCard,
  createTestCards,
  createTestPhoto,
  createTestPlacement,
  createTrashedCard,
  TEST_NOW
} from "../../../test/support/testCards";
import { createTestLibrary, listStoredCards } from "../../../test/support/testLibrary";

async function listIds(cards, query = {}) {
  const { repository } = await createTestLibrary(cards);
  return (await repository.listCards({ status: "active", limit: 24, ...query })).map(
    ({ card }) => card.id
  );
}

describe("saving", () => {
  it("loads a card with its stickers and photo", async () => {
    const photo = createTestPhoto();
    const card = createTestCard({
      title: "'); --",
      photoId: photo.id,
      stickers: [createTestPlacement()]
    });
    const { repository } = await createTestLibrary([card], [photo]);
    expect(await repository.getCard(card.id)).toEqual({ card, photo });
  });

  it("removes stickers that the card no longer has", async () => {
    const library = await createTestLibrary([
      createTestCard({ stickers: [createTestPlacement()] })
    ]);
    await library.repository.saveCards([createTestCard()]);
    expect(await listStoredCards(library)).toEqual([createTestCard()]);
  });

  it("keeps the previous state when a later write of the save fails", async () => {
    const card = createTestCard({ stickers: [createTestPlacement()] });
    const library = await createTestLibrary([card]);
    library.disk.failAfterWrites(2);

    await expect(library.repository.saveCards([{ ...card, message: "New" }])).rejects.toThrow();

    expect(await listStoredCards(library)).toEqual([card]);
  });

  it("rejects a card whose photo has no row", async () => {
    await expect(createTestLibrary([createTestCard({ photoId: "missing" })])).rejects.toThrow(
      "FOREIGN KEY"
    );
  });
});

describe("listing", () => {
  it("sorts active cards by updatedAt, newest first", async () => {
    const cards = ["02", "03", "01"].map((day) =>
      createTestCard({ id: day, updatedAt: `2027-01-${day}T00:00:00.000Z` })
    );
    expect(await listIds(cards)).toEqual(["03", "02", "01"]);
  });

  it("sorts trashed cards by trashedAt, newest first", async () => {
    const cards = ["02", "03", "01"].map((day) =>
      createTrashedCard({ id: day, trashedAt: `2027-01-${day}T00:00:00.000Z` })
    );
    expect(await listIds(cards, { status: "trashed" })).toEqual(["03", "02", "01"]);
  });

  it("omits trashed cards from the active list", async () => {
    expect(await listIds([createTrashedCard()])).toEqual([]);
  });

  it("reads a page from the index without sorting the table", async () => {
    const { repository, disk } = await createTestLibrary(createTestCards(100));
    await repository.listCards({ status: "active", limit: 24 });
    const database = await disk.openDatabase();

    const plan = await database.queryRows(`EXPLAIN QUERY PLAN ${disk.statements.at(-3)}`, [
      "active",
      24
    ]);

    expect(plan.map((step) => step.detail)).toEqual([
      expect.stringContaining("USING INDEX cardsInListOrder")
    ]);
  });
});

describe("search", () => {
  const cards = [
    createTestCard({
      id: "match",
      title: "Grandma’s day",
      recipient: "Zoë",
      additionalRecipients: ["Łukasz"],
      heading: "С днём рождения",
      message: "100%_ yours",
      sender: "Sam"
    }),
    createTestCard({ id: "other", title: "Other", message: "1000 thanks" })
  ];

  it.each(["grandma's", "ZOE", "lukasz", "днем", "100%_", " yours  zoë "])(
    "finds the card for %j",
    async (searchText) => {
      expect(await listIds(cards, { searchText })).toEqual(["match"]);
    }
  );

  it.each(["zoe thanks", "'); --"])("finds nothing for %j", async (searchText) => {
    expect(await listIds(cards, { searchText })).toEqual([]);
  });
});

describe("Trash", () => {
  it("changes only status and trashedAt when a card is trashed", async () => {
    const library = await createTestLibrary([createTestCard()]);
    await library.repository.trashCards(["card-1"], TEST_NOW);
    expect(await listStoredCards(library)).toEqual([createTrashedCard()]);
  });

  it("returns a restored card to its previous state", async () => {
    const library = await createTestLibrary([createTrashedCard()]);
    await library.repository.restoreCards(["card-1"]);
    expect(await listStoredCards(library)).toEqual([createTestCard()]);
  });
});
