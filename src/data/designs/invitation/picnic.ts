import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const picnic: Design = {
  id: "picnic",
  name: "Picnic",
  category: "invitation",
  defaultHeading: "Picnic time!",
  defaultMessage: "Bring your favorite blanket. We’ll take care of the pie.",
  defaultPaletteId: "peony",
  defaultTypeStyleId: "classic",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "square",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.2, y: 0.265, width: 0.6, height: 0.47 } }],
        fontSizes: { heading: 104, body: 36 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.33, y: 0.07, width: 0.34, height: 0.34 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.15, y: 0.465, width: 0.7, height: 0.39 } }],
        fontSizes: { heading: 92, body: 32 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.19, y: 0.24, width: 0.62, height: 0.52 } }],
        fontSizes: { heading: 138, body: 37 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.28, y: 0.07, width: 0.44, height: 0.345 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.15, y: 0.485, width: 0.7, height: 0.335 } }
        ],
        fontSizes: { heading: 98, body: 34 }
      }
    }
  }
};
