import type { Occasion } from "../../types/catalog";

export const invitationOccasion: Occasion = {
  id: "invitation",
  name: "Invitation",
  messages: {
    warm: [
      "We’re gathering our favorite people around one table, and there’s a chair with your name on it.",
      "It has been far too long. Come for good food, easy talk and no reason to hurry home.",
      "We have something to celebrate, and it wouldn’t feel right without you.",
      "Please join us for a day of family, friends and a toast or two. Let us know if you can come.",
      "Our door will be open and the kettle on. Come as you are and stay as long as you like."
    ],
    playful: [
      "There will be cake. Other things are planned, but we know our audience.",
      "Bring your appetite and your most questionable dance moves.",
      "We’re cleaning the house for this, so you really have to come.",
      "Your couch will understand. Come out and play."
    ],
    short: [
      "Please say you’ll come.",
      "Save the date. Bring yourself.",
      "Good food, good friends, you.",
      "We’d love to see you there."
    ]
  }
};
