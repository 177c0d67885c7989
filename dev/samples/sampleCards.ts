import { SAMPLE_PHOTO } from "./samplePhoto";
import { LONGEST_MESSAGE } from "./sampleText";
import { designs, getTemplate } from "../../src/data/designs";
import { createCard } from "../../src/services/cards/createCard";
import type { Card } from "../../src/types/card";
import type { DeviceLocale } from "../../src/types/scene";

const MILLISECONDS_PER_DAY = 86_400_000;

const FEATURED_CARDS: (Partial<Card> & { designId: string })[] = [
  { designId: "balloons", title: "For Maya", recipient: "Maya", sender: "Love, Sam" },
  {
    designId: "garden-supper",
    title: "Garden supper",
    eventDate: "2027-06-12",
    eventTime: "19:00",
    eventLocation: "14 Orchard Lane"
  },
  {
    designId: "instant-photo",
    title: "Zoë turns thirty",
    recipient: "Zoë",
    photoId: SAMPLE_PHOTO.id
  },
  {
    designId: "lemon-branches",
    title: "Wedding thanks",
    recipient: "Aunt Rosa",
    additionalRecipients: ["Ana, Leo and Mia", "Grandpa Joe", "Noor", "The Okafors", "Priya"],
    sender: "Jo and Alex"
  },
  {
    designId: "laurel",
    title: "Priya’s doctorate",
    recipient: "Dr. Priya Nair",
    sender: "Mom and Dad"
  },
  {
    designId: "wildflowers",
    title: "Longest text: every field is at its limit, this title too ok",
    heading: "Thank you for the most wonderful summer that we can remember",
    recipient: "Great-Aunt Wilhelmina and Uncle Bartolom",
    message: LONGEST_MESSAGE,
    sender: "With love from all of the Featherstones!",
    eventDate: "2027-09-22",
    eventTime: "12:30",
    eventLocation:
      "The long table behind the old boathouse, past the second gate on Willowbank Lane, Little Wittering, near the foot bridge"
  }
];

/** Returns the featured cards, then one per design in rotation, each a day older than the last. */
export function createSampleCards(count: number, now: Date, locale: DeviceLocale): Card[] {
  return Array.from({ length: count }, (_, index) => {
    const fields = FEATURED_CARDS[index] ?? {
      designId: designs[index % designs.length]?.id ?? null,
      title: `Sample ${index + 1}`,
      recipient: `Friend ${index + 1}`
    };
    const editedAt = new Date(now.getTime() - index * MILLISECONDS_PER_DAY);
    return {
      ...createCard(getTemplate(fields.designId), { id: `sample-${index}`, now: editedAt, locale }),
      ...fields
    };
  });
}
