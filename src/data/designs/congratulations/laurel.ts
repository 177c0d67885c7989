import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

const BODY_FIELDS = SLOT_FIELDS.filter((field) => field !== "heading");

// A heading slot is over 5.61 em wide, so that "Congratulations" fits in every type style.
export const laurel: Design = {
  id: "laurel",
  name: "Laurel",
  category: "congratulations",
  defaultHeading: "You did it",
  defaultMessage:
    "All that work, all that heart,\nand look where it brought you.\nTake a bow. You’ve earned it.",
  defaultPaletteId: "midnight",
  defaultTypeStyleId: "flowing",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "portrait",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [
          { fields: ["heading"], rect: { x: 0.272, y: 0.272, width: 0.456, height: 0.14 } },
          { fields: BODY_FIELDS, rect: { x: 0.1, y: 0.635, width: 0.8, height: 0.285 } }
        ],
        fontSizes: { heading: 81, body: 36 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.328, y: 0.132, width: 0.344, height: 0.344 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.1, y: 0.555, width: 0.8, height: 0.365 } }],
        fontSizes: { heading: 90, body: 33 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: ["heading"], rect: { x: 0.23, y: 0.268, width: 0.54, height: 0.136 } },
          { fields: BODY_FIELDS, rect: { x: 0.08, y: 0.638, width: 0.84, height: 0.298 } }
        ],
        fontSizes: { heading: 96, body: 35 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.23, y: 0.124, width: 0.54, height: 0.382 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.1, y: 0.598, width: 0.8, height: 0.338 } }],
        fontSizes: { heading: 108, body: 37 }
      }
    }
  }
};
