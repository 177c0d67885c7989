import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const mirrorBall: Design = {
  id: "mirror-ball",
  name: "Mirror Ball",
  category: "invitation",
  defaultHeading: "Come dancing!",
  defaultMessage: "Wear something that sparkles. We’re saving you a spot on the dance floor.",
  defaultPaletteId: "midnight",
  defaultTypeStyleId: "playful",
  defaultFrameId: null,
  defaultAlignment: "left",
  defaultSizeKey: "portrait",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.45, width: 0.76, height: 0.47 } }],
        fontSizes: { heading: 132, body: 37 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.11, y: 0.11, width: 0.36, height: 0.36 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.52, width: 0.8, height: 0.4 } }],
        fontSizes: { heading: 100, body: 34 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.455, width: 0.78, height: 0.48 } }
        ],
        fontSizes: { heading: 142, body: 38 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.1, y: 0.14, width: 0.45, height: 0.37 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.565, width: 0.8, height: 0.37 } }],
        fontSizes: { heading: 104, body: 37 }
      }
    }
  }
};
