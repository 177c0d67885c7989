import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

const TILTED_SQUARE = { shape: "rectangle", aspectRatio: 1, rotation: -4 } as const;

export const instantPhoto: Design = {
  id: "instant-photo",
  name: "Snapshot",
  category: "birthday",
  defaultHeading: "Celebrating you",
  defaultMessage: "Happy birthday! May the year ahead be full of moments worth keeping.",
  defaultPaletteId: "midnight",
  defaultTypeStyleId: "flowing",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "portrait",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.52, width: 0.82, height: 0.4 } }],
        fontSizes: { heading: 120, body: 34 }
      },
      withPhoto: {
        photoSlot: { ...TILTED_SQUARE, rect: { x: 0.32, y: 0.07, width: 0.36, height: 0.355 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.09, y: 0.535, width: 0.82, height: 0.385 } }
        ],
        fontSizes: { heading: 104, body: 34 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.525, width: 0.84, height: 0.41 } }
        ],
        fontSizes: { heading: 124, body: 36 }
      },
      withPhoto: {
        photoSlot: { ...TILTED_SQUARE, rect: { x: 0.23, y: 0.1, width: 0.54, height: 0.4 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.608, width: 0.84, height: 0.328 } }
        ],
        fontSizes: { heading: 106, body: 36 }
      }
    }
  }
};
