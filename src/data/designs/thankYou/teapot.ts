import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const teapot: Design = {
  id: "teapot",
  name: "Tea for Two",
  category: "thankYou",
  defaultHeading: "Warm thanks",
  defaultMessage: "The next pot of tea is on me, and so is something sweet.",
  defaultPaletteId: "seaside",
  defaultTypeStyleId: "classic",
  defaultFrameId: null,
  defaultAlignment: "left",
  defaultSizeKey: "portrait",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.08, width: 0.67, height: 0.515 } }
        ],
        fontSizes: { heading: 124, body: 36 }
      },
      withPhoto: {
        photoSlot: { shape: "rectangle", rect: { x: 0.118, y: 0.5, width: 0.47, height: 0.35 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.08, width: 0.67, height: 0.375 } }
        ],
        fontSizes: { heading: 92, body: 32 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.07, width: 0.67, height: 0.52 } }],
        fontSizes: { heading: 138, body: 37 }
      },
      withPhoto: {
        photoSlot: { shape: "rectangle", rect: { x: 0.118, y: 0.47, width: 0.5, height: 0.395 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.07, width: 0.67, height: 0.36 } }],
        fontSizes: { heading: 96, body: 34 }
      }
    }
  }
};
