import type { Occasion } from "../../types/catalog";

export const birthdayOccasion: Occasion = {
  id: "birthday",
  name: "Birthday",
  messages: {
    warm: [
      "Another year of you is the best news I know. I hope today is full of the people and things you love.",
      "You make ordinary days feel like occasions. Today it’s our turn to do that for you.",
      "I’m so glad you were born, and gladder still that I get to know you.",
      "May this year bring you slow mornings, good surprises and plenty of reasons to be proud.",
      "Wherever the year takes you, I hope it’s as kind to you as you are to everyone else."
    ],
    playful: [
      "I counted the candles, then I opened a window. Have a wonderful day.",
      "Cake for breakfast is allowed today. I checked.",
      "Older, yes. Wiser, possibly. More fun than ever, definitely.",
      "I’ll keep your age a secret for one large slice. Corner piece, please."
    ],
    short: [
      "Here’s to your best year yet.",
      "So glad there’s a you.",
      "Big wishes, bigger cake.",
      "Celebrating you, today and always."
    ]
  }
};
