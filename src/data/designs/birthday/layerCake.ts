import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const layerCake: Design = {
  id: "layer-cake",
  name: "Make a Wish",
  category: "birthday",
  defaultHeading: "Make a wish!",
  defaultMessage: "Close your eyes, take a big breath. Here’s to your sweetest year yet.",
  defaultPaletteId: "seaside",
  defaultTypeStyleId: "playful",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "portrait",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.08, width: 0.82, height: 0.4 } }],
        fontSizes: { heading: 120, body: 34 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.14, y: 0.51, width: 0.4, height: 0.41 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.08, width: 0.82, height: 0.4 } }],
        fontSizes: { heading: 108, body: 34 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.064, width: 0.84, height: 0.41 } }
        ],
        fontSizes: { heading: 130, body: 36 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.085, y: 0.47, width: 0.46, height: 0.468 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.07, width: 0.82, height: 0.36 } }],
        fontSizes: { heading: 115, body: 38 }
      }
    }
  }
};
