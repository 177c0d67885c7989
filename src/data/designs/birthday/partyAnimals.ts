import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const partyAnimals: Design = {
  id: "party-animals",
  name: "Party Animals",
  category: "birthday",
  defaultHeading: "Let’s go wild!",
  defaultMessage: "The whole gang got dressed up to wish you the happiest birthday.",
  defaultPaletteId: "marigold",
  defaultTypeStyleId: "playful",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "square",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.08, width: 0.82, height: 0.4 } }],
        fontSizes: { heading: 122, body: 34 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.29, y: 0.525, width: 0.42, height: 0.405 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.08, width: 0.82, height: 0.39 } }],
        fontSizes: { heading: 108, body: 34 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.075, width: 0.82, height: 0.45 } }
        ],
        fontSizes: { heading: 150, body: 37 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.25, y: 0.49, width: 0.5, height: 0.42 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.075, width: 0.82, height: 0.385 } }
        ],
        fontSizes: { heading: 115, body: 38 }
      }
    }
  }
};
