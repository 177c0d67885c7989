import type { Occasion } from "../../types/catalog";

export const getWellOccasion: Occasion = {
  id: "getWell",
  name: "Get well",
  messages: {
    warm: [
      "Take all the time you need. Everything else can wait, and we’ll be right here.",
      "I’m sorry you’re going through this. I hope each day feels a little lighter than the last.",
      "Rest is your only job now. Leave the errands and the soup to me.",
      "No need to reply. I just want you to know I’m thinking of you, on good days and hard ones.",
      "You’ve looked after all of us so often. Please let us take a turn."
    ],
    playful: [
      "Doctor’s orders: blankets, naps and truly terrible television.",
      "If you wanted more attention, you only had to ask.",
      "Hurry back. I’ve been saving up gossip and I’m running out of room.",
      "Your only assignment this week is to be outrageously lazy."
    ],
    short: [
      "Rest up and feel better.",
      "One gentle day at a time.",
      "Sending comfort your way.",
      "We miss you. Mend well."
    ]
  }
};
