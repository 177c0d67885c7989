import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const sunrise: Design = {
  id: "sunrise",
  name: "Hello, Sunshine",
  category: "everyday",
  defaultHeading: "Hello, sunshine!",
  defaultMessage: "No occasion at all. You just make every day a little brighter.",
  defaultPaletteId: "marigold",
  defaultTypeStyleId: "playful",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "portrait",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.1, y: 0.08, width: 0.8, height: 0.43 } }],
        fontSizes: { heading: 122, body: 36 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.33, y: 0.54, width: 0.34, height: 0.34 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.08, width: 0.84, height: 0.375 } }
        ],
        fontSizes: { heading: 94, body: 33 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.064, width: 0.84, height: 0.448 } }
        ],
        fontSizes: { heading: 140, body: 37 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.26, y: 0.485, width: 0.48, height: 0.352 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.064, width: 0.84, height: 0.325 } }
        ],
        fontSizes: { heading: 100, body: 36 }
      }
    }
  }
};
