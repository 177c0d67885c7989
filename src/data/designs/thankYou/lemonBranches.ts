import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const lemonBranches: Design = {
  id: "lemon-branches",
  name: "Lemon Grove",
  category: "thankYou",
  defaultHeading: "Many thanks",
  defaultMessage: "You have a way of turning lemons into lemonade.",
  defaultPaletteId: "meadow",
  defaultTypeStyleId: "classic",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "square",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.22, y: 0.22, width: 0.56, height: 0.56 } }],
        fontSizes: { heading: 128, body: 36 }
      },
      withPhoto: {
        photoSlot: { shape: "rounded", rect: { x: 0.15, y: 0.1, width: 0.7, height: 0.375 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.15, y: 0.49, width: 0.7, height: 0.38 } }],
        fontSizes: { heading: 92, body: 33 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.22, y: 0.18, width: 0.56, height: 0.64 } }],
        fontSizes: { heading: 132, body: 37 }
      },
      withPhoto: {
        photoSlot: { shape: "rounded", rect: { x: 0.12, y: 0.09, width: 0.76, height: 0.42 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.17, y: 0.525, width: 0.66, height: 0.345 } }
        ],
        fontSizes: { heading: 100, body: 35 }
      }
    }
  }
};
