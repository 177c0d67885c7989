import type { Occasion } from "../../types/catalog";

export const weddingOccasion: Occasion = {
  id: "wedding",
  name: "Wedding",
  messages: {
    warm: [
      "Seeing you two together makes everyone around you happier. Here’s to a long and lovely life.",
      "May you always have something to talk about, and be just as happy saying nothing at all.",
      "Wishing you a beautiful day, and thousands of ordinary ones that are even better.",
      "You’ve each found someone who feels like home. We couldn’t be happier for you.",
      "Be each other’s soft landing and loudest cheer. We’ll be rooting for you, always."
    ],
    playful: [
      "Congratulations on finding the one person you want to ask about dinner forever.",
      "May your love be deep and your blanket wide enough for two.",
      "We came for the vows. We’re staying for the cake.",
      "At last, a team-building exercise worth dressing up for."
    ],
    short: [
      "To the two of you.",
      "A lifetime of joy, starting now.",
      "Here’s to love, and to you both.",
      "Happily, from here on."
    ]
  }
};
