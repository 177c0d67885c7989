import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const newHome: Design = {
  id: "new-home",
  name: "New Street",
  category: "congratulations",
  defaultHeading: "Home at last",
  defaultMessage: "New keys, new neighbors and so many happy days ahead.",
  defaultPaletteId: "peony",
  defaultTypeStyleId: "playful",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "square",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.08, width: 0.82, height: 0.41 } }],
        fontSizes: { heading: 122, body: 35 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.572, y: 0.372, width: 0.35, height: 0.41 } },
        textSlots: [
          { fields: ["heading"], rect: { x: 0.08, y: 0.08, width: 0.84, height: 0.165 } },
          {
            fields: ["recipient", "message", "event", "sender"],
            rect: { x: 0.08, y: 0.25, width: 0.425, height: 0.41 }
          }
        ],
        fontSizes: { heading: 106, body: 33 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.07, width: 0.82, height: 0.455 } }
        ],
        fontSizes: { heading: 128, body: 37 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.28, y: 0.503, width: 0.44, height: 0.336 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.064, width: 0.82, height: 0.32 } }
        ],
        fontSizes: { heading: 102, body: 35 }
      }
    }
  }
};
