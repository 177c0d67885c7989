import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const balloons: Design = {
  id: "balloons",
  name: "Balloons",
  category: "birthday",
  defaultHeading: "Happy Birthday",
  defaultMessage: "Here’s to a year of good news, great company and plenty of cake.",
  defaultPaletteId: "peony",
  defaultTypeStyleId: "classic",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "portrait",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.16, y: 0.46, width: 0.68, height: 0.46 } }],
        fontSizes: { heading: 110, body: 36 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.3, y: 0.07, width: 0.4, height: 0.39 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.16, y: 0.54, width: 0.68, height: 0.38 } }],
        fontSizes: { heading: 90, body: 33 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.1, y: 0.45, width: 0.8, height: 0.48 } }],
        fontSizes: { heading: 134, body: 38 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.22, y: 0.07, width: 0.56, height: 0.41 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.1, y: 0.545, width: 0.8, height: 0.38 } }],
        fontSizes: { heading: 104, body: 38 }
      }
    }
  }
};
