import type { Occasion } from "../../types/catalog";

export const sympathyOccasion: Occasion = {
  id: "sympathy",
  name: "Sympathy",
  messages: {
    warm: [
      "I’m so sorry for your loss. I don’t have the right words, but I’m here, today and in the months ahead.",
      "There’s no right way to grieve and no hurry. Whenever you want company, I’ll come.",
      "So much love doesn’t go anywhere. We’ll remember with you, and keep telling the stories.",
      "Our hearts are with you and your family. Please lean on us for as long as you need.",
      "You don’t need to answer this or be brave for me. Just know that you are loved.",
      "I hope that, in time, the memories bring more comfort than ache."
    ],
    playful: [],
    short: [
      "With deepest sympathy.",
      "Holding you close in my thoughts.",
      "Here for you, always.",
      "With love, in this sad time.",
      "Remembering with you."
    ]
  }
};
