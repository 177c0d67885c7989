import * as v from "valibot";

import { FORMAT_VERSION, InvalidBackupError, type BackupManifest } from "./backupFormat";
import { manifestSchema } from "./manifestSchema";

const versionedSchema = v.object({ formatVersion: v.nonOptional(v.unknown()) });

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw new InvalidBackupError(
      "Its list of cards is damaged, or isn’t saved as UTF-8 text.",
      error
    );
  }
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const [manifestField, cardIndex, cardField] = issue.path?.map((item) => String(item.key)) ?? [];
  return manifestField === "cards" && cardField !== undefined
    ? `Card ${Number(cardIndex) + 1} has a missing or invalid “${cardField}”.`
    : `It has a missing or invalid “${manifestField}”.`;
}

/** Validates the contents of manifest.json. Throws `InvalidBackupError`. */
export function parseManifest(bytes: Uint8Array): BackupManifest {
  const json = parseJson(bytes);
  if (!v.is(versionedSchema, json)) {
    throw new InvalidBackupError("It wasn’t made by Paperwren.");
  }
  if (Number(json.formatVersion) > FORMAT_VERSION) {
    throw new InvalidBackupError("It was made by a newer version of Paperwren.");
  }
  // An empty `message` marks the issues that have no wording of their own in the schema.
  const result = v.safeParse(manifestSchema, json, { abortEarly: true, message: "" });
  if (!result.success) {
    const [issue] = result.issues;
    throw new InvalidBackupError(issue.message || describeIssue(issue));
  }
  return result.output;
}
