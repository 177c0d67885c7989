import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const gardenSupper: Design = {
  id: "garden-supper",
  name: "Garden Supper",
  category: "invitation",
  defaultHeading: "Garden supper",
  defaultMessage: "Join us for good food and long talks under the lights.",
  defaultPaletteId: "plum",
  defaultTypeStyleId: "classic",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "portrait",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.14, y: 0.185, width: 0.72, height: 0.46 } }
        ],
        fontSizes: { heading: 118, body: 36 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.31, y: 0.55, width: 0.38, height: 0.36 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.13, y: 0.14, width: 0.74, height: 0.385 } }
        ],
        fontSizes: { heading: 90, body: 32 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.135, y: 0.178, width: 0.73, height: 0.475 } }
        ],
        fontSizes: { heading: 132, body: 37 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.275, y: 0.505, width: 0.45, height: 0.41 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.13, y: 0.145, width: 0.74, height: 0.335 } }
        ],
        fontSizes: { heading: 100, body: 35 }
      }
    }
  }
};
