import type { Occasion } from "../../types/catalog";

export const newBabyOccasion: Occasion = {
  id: "newBaby",
  name: "New baby",
  messages: {
    warm: [
      "Welcome to the world, little one. You’ve landed in a wonderful family.",
      "Wishing you quiet cuddles, small miracles and plenty of helping hands.",
      "Someone so tiny is already so loved. We can’t wait to say hello.",
      "Be gentle with yourselves in these first weeks. You’re exactly the family this baby needs.",
      "May your home be full of lullabies, first smiles and very small socks."
    ],
    playful: [
      "Congratulations on your new boss. We hear the hours are long but the perks are adorable.",
      "Ten fingers, ten toes and, somehow, ten loads of laundry.",
      "Sleep was overrated anyway. Call us when you need a nap.",
      "We’d like to apply for the position of favorite visitor."
    ],
    short: [
      "Hello, little one.",
      "So small, so loved.",
      "Joy to your growing family.",
      "What a lovely beginning."
    ]
  }
};
