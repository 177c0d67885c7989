import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const decoToast: Design = {
  id: "deco-toast",
  name: "A Toast",
  category: "congratulations",
  defaultHeading: "Here’s to you",
  defaultMessage: "News this wonderful\ncalls for the good glasses.\nCongratulations!",
  defaultPaletteId: "plum",
  defaultTypeStyleId: "classic",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "a5",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.125, y: 0.522, width: 0.75, height: 0.382 } }
        ],
        fontSizes: { heading: 104, body: 33 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.14, y: 0.12, width: 0.35, height: 0.39 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.125, y: 0.54, width: 0.75, height: 0.367 } }
        ],
        fontSizes: { heading: 92, body: 33 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.095, y: 0.502, width: 0.81, height: 0.4 } }
        ],
        fontSizes: { heading: 120, body: 35 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.11, y: 0.11, width: 0.44, height: 0.43 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.095, y: 0.568, width: 0.81, height: 0.334 } }
        ],
        fontSizes: { heading: 108, body: 37 }
      }
    }
  }
};
