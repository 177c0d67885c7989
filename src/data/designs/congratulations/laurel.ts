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
          { fields: ["heading"], rect: { x: 0.258, y: 0.24, width: 0.484, height: 0.15 } },
          { fields: BODY_FIELDS, rect: { x: 0.1, y: 0.635, width: 0.8, height: 0.285 } }
        ],
        fontSizes: { heading: 86, body: 36 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.325, y: 0.09, width: 0.35, height: 0.35 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.1, y: 0.542, width: 0.8, height: 0.378 } }],
        fontSizes: { heading: 92, body: 34 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: ["heading"], rect: { x: 0.207, y: 0.242, width: 0.586, height: 0.142 } },
          { fields: BODY_FIELDS, rect: { x: 0.08, y: 0.638, width: 0.84, height: 0.298 } }
        ],
        fontSizes: { heading: 104, body: 35 }
      },
      withPhoto: {
        photoSlot: { shape: "circle", rect: { x: 0.26, y: 0.1, width: 0.48, height: 0.384 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.1, y: 0.598, width: 0.8, height: 0.338 } }],
        fontSizes: { heading: 108, body: 37 }
      }
    }
  }
};
