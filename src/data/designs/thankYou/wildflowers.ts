import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const wildflowers: Design = {
  id: "wildflowers",
  name: "Wildflowers",
  category: "thankYou",
  defaultHeading: "Thank you",
  defaultMessage: "A little of your kindness makes the whole day bloom.",
  defaultPaletteId: "peony",
  defaultTypeStyleId: "flowing",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "portrait",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.15, y: 0.09, width: 0.7, height: 0.49 } }],
        fontSizes: { heading: 124, body: 38 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.2, y: 0.49, width: 0.6, height: 0.43 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.15, y: 0.08, width: 0.7, height: 0.385 } }],
        fontSizes: { heading: 96, body: 33 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.145, y: 0.08, width: 0.71, height: 0.505 } }
        ],
        fontSizes: { heading: 136, body: 38 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.2, y: 0.44, width: 0.6, height: 0.47 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.15, y: 0.065, width: 0.7, height: 0.355 } }
        ],
        fontSizes: { heading: 112, body: 36 }
      }
    }
  }
};
