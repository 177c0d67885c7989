import type { Occasion } from "../../types/catalog";

export const newHomeOccasion: Occasion = {
  id: "newHome",
  name: "New home",
  messages: {
    warm: [
      "May these rooms fill up with good meals, old friends and new stories.",
      "You have a way of making any place feel welcoming. This house is lucky to have you.",
      "Wishing you kind neighbors, sunny windows and many happy years behind your new front door.",
      "One day soon you’ll find the light switch in the dark, and it will feel like home.",
      "You waited and worked for this. I hope it makes you glad every time you turn the key."
    ],
    playful: [
      "May you find the box with the coffee maker first.",
      "Lovely place. Which room is mine?",
      "We’ll be right over, just as soon as the heavy lifting is done.",
      "Congratulations! You’re about to have strong opinions about paint."
    ],
    short: [
      "Welcome home.",
      "New keys, new memories.",
      "Happy days at your new address.",
      "May it always feel like yours."
    ]
  }
};
