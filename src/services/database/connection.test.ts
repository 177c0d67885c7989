import { expect, it } from "vitest";

import { createConnection } from "./connection";
import { MIGRATIONS } from "./migrations";
import { FakeDisk } from "../../../test/fakes/FakeDisk";

it("runs every migration on a new database", async () => {
  const database = await new FakeDisk().openDatabase();
  await createConnection(database);
  expect(await database.queryRows("PRAGMA user_version", [])).toEqual([
    { user_version: MIGRATIONS.length }
  ]);
});

it("refuses a database from a newer version", async () => {
  const database = await new FakeDisk().openDatabase();
  await database.executeScript("PRAGMA user_version = 99");
  await expect(createConnection(database)).rejects.toThrow("found 99");
});

it("leaves no table behind when a migration fails to commit", async () => {
  const disk = new FakeDisk();
  const database = await disk.openDatabase();
  disk.failAfterWrites(1);

  await expect(createConnection(database)).rejects.toThrow();

  expect(await database.queryRows("SELECT name FROM sqlite_schema", [])).toEqual([]);
});

it("reports the original error when SQLite has already rolled back", async () => {
  const connection = await createConnection(await new FakeDisk().openDatabase());
  const transaction = connection.runTransaction(async (database) => {
    await database.executeScript("ROLLBACK");
    throw new Error("database or disk is full");
  });
  await expect(transaction).rejects.toThrow("database or disk is full");
});

it("keeps a concurrent read out of a transaction", async () => {
  const disk = new FakeDisk();
  const connection = await createConnection(await disk.openDatabase());

  await Promise.all([
    connection.runTransaction((database) => database.executeScript("SELECT 1")),
    connection.runRead((database) => database.executeScript("SELECT 2"))
  ]);

  expect(disk.statements.slice(-4)).toEqual(["BEGIN IMMEDIATE", "SELECT 1", "COMMIT", "SELECT 2"]);
});
