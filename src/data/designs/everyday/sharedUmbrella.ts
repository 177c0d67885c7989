import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const sharedUmbrella: Design = {
  id: "shared-umbrella",
  name: "Rain or Shine",
  category: "everyday",
  defaultHeading: "Here for you",
  defaultMessage: "Whatever the weather, there’s room for two under this umbrella.",
  defaultPaletteId: "seaside",
  defaultTypeStyleId: "classic",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "square",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.08, width: 0.84, height: 0.385 } }
        ],
        fontSizes: { heading: 110, body: 33 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.09, y: 0.555, width: 0.34, height: 0.38 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.08, width: 0.84, height: 0.37 } }],
        fontSizes: { heading: 98, body: 33 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.064, width: 0.84, height: 0.44 } }
        ],
        fontSizes: { heading: 126, body: 37 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.08, y: 0.51, width: 0.42, height: 0.425 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.064, width: 0.84, height: 0.345 } }
        ],
        fontSizes: { heading: 110, body: 36 }
      }
    }
  }
};
