import type { Occasion } from "../../types/catalog";

export const congratulationsOccasion: Occasion = {
  id: "congratulations",
  name: "Congratulations",
  messages: {
    warm: [
      "I saw how much work went into this. Take a moment to enjoy it. You earned every bit.",
      "You kept going when it was hard and nobody was clapping. We’re all clapping now.",
      "Good things happening to good people is my favorite kind of news.",
      "A new chapter, and nobody is better prepared for it. I can’t wait to see what you do.",
      "I’ve always been proud of you. Today I just have a better excuse to say so."
    ],
    playful: [
      "I’d act surprised, but we both know I saw this coming.",
      "Please remember us when you’re famous. We knew you first.",
      "Bragging is officially permitted for one full week.",
      "I’ve already told everyone, including the mail carrier."
    ],
    short: [
      "So proud of you.",
      "Well earned and well done.",
      "Look at you go!",
      "Onward and upward."
    ]
  }
};
