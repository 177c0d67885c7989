import type { Occasion } from "../../types/catalog";

export const thankYouOccasion: Occasion = {
  id: "thankYou",
  name: "Thank you",
  messages: {
    warm: [
      "You showed up exactly when I needed you, and you made it look easy. I won’t forget it.",
      "Your gift was so well chosen that I felt known. I think of you every time I see it.",
      "Thank you for the warm welcome and the full plates. We talked about it all the way home.",
      "Your patience and encouragement made a bigger difference than you know.",
      "Having you there made the day complete. Thank you for celebrating with us."
    ],
    playful: [
      "I owe you one. Fine, I owe you about eleven.",
      "If kindness came with a trophy, you’d need another shelf.",
      "I tried to mail you a parade, but only this card would fit.",
      "You’ve set the bar unreasonably high for everyone else I know."
    ],
    short: [
      "It meant the world.",
      "So kind, and so like you.",
      "Grateful, from top to toe.",
      "I couldn’t have done it without you."
    ]
  }
};
