import type { Card } from "../../src/types/card";
import type { DeviceLocale } from "../../src/types/scene";

export const SAMPLE_LOCALE: DeviceLocale = {
  languageTag: "en-US",
  regionCode: "US",
  uses24HourClock: false
};

/** A typical filled card: a 120-character message, both names and every event detail. */
export const TYPICAL_FIELDS = {
  recipient: "Dear Aunt Rosalind,",
  message:
    "Here’s to another year of long lunches, good news and excellent cake. We can’t wait to celebrate all of it with you soon",
  sender: "Love, Ana and Leo",
  eventDate: "2027-09-18",
  eventTime: "19:30",
  eventLocation: "14 Orchard Lane, Maplewood"
} satisfies Partial<Card>;

/** 600 characters of English prose, the longest message that a card accepts. */
export const LONGEST_MESSAGE = [
  "We have been meaning to write this for weeks, and now there is far too much to say.",
  "Thank you for the spare room, the borrowed boots and the soup that appeared whenever we needed it.",
  "The children still talk about the morning you woke them early to watch the swallows leave the barn.",
  "We came home rested, sunburned and determined to grow tomatoes as good as yours.",
  "Please come and stay with us in the spring, when the garden is awake and the evenings are long.",
  "There will be a chair by the window, a stack of new books and nobody at all in a hurry.",
  "Until then, know that we think of you often and always smile."
]
  .join(" ")
  .slice(0, 600);
