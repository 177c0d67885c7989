import type { Occasion } from "../../types/catalog";

export const everydayOccasion: Occasion = {
  id: "everyday",
  name: "Everyday",
  messages: {
    warm: [
      "You crossed my mind today and made me smile, so I thought you should know.",
      "No occasion, just a reminder that you’re loved and doing better than you think.",
      "I miss our long talks. Let’s find a day soon and let it run late.",
      "If this week is heavy, hand me a corner. You don’t have to carry it alone.",
      "Life is warmer with you in it. I don’t say that nearly often enough."
    ],
    playful: [
      "This card contains one hug. Some settling may have occurred in transit.",
      "You’re my favorite person to do absolutely nothing with.",
      "Drink some water and get some sun. You’re my best houseplant.",
      "Breaking news: still very fond of you. More at eleven."
    ],
    short: [
      "Thinking of you.",
      "Just because you’re you.",
      "Sending a little sunshine.",
      "Always in your corner."
    ]
  }
};
