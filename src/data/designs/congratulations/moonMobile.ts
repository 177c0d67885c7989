import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const moonMobile: Design = {
  id: "moon-mobile",
  name: "Little Moon",
  category: "congratulations",
  defaultHeading: "Hello, little one",
  defaultMessage: "So small, so new,\nand already so very loved.",
  defaultPaletteId: "seaside",
  defaultTypeStyleId: "flowing",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "portrait",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.528, width: 0.84, height: 0.392 } }
        ],
        fontSizes: { heading: 108, body: 34 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.402, y: 0.122, width: 0.34, height: 0.34 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.555, width: 0.84, height: 0.365 } }
        ],
        fontSizes: { heading: 92, body: 33 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.545, width: 0.84, height: 0.391 } }
        ],
        fontSizes: { heading: 108, body: 36 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.374, y: 0.131, width: 0.436, height: 0.36 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.595, width: 0.84, height: 0.341 } }
        ],
        fontSizes: { heading: 108, body: 38 }
      }
    }
  }
};
