import { omit } from "es-toolkit/object";

import type { Card } from "../../types/card";

/** Returns the recipient of each card that an export makes. There is always at least one. */
export function listRecipients({ recipient, additionalRecipients = [] }: Card): string[] {
  const skipsEmptyRecipient = recipient.trim() === "" && additionalRecipients.length > 0;
  return skipsEmptyRecipient ? additionalRecipients : [recipient, ...additionalRecipients];
}

export function setAdditionalRecipients(card: Card, names: string[]): Card {
  return names.length > 0
    ? { ...card, additionalRecipients: names }
    : omit(card, ["additionalRecipients"]);
}
