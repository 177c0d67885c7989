import type { Template } from "../../types/catalog";
import { SLOT_FIELDS } from "../cardRules";

export const blankTemplate: Template = {
  id: null,
  name: "Blank",
  defaultHeading: "",
  defaultMessage: "",
  defaultPaletteId: "peony",
  defaultTypeStyleId: "classic",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "square",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.14, y: 0.17, width: 0.72, height: 0.66 } }],
        fontSizes: { heading: 124, body: 50 }
      },
      withPhoto: {
        photoSlot: { shape: "rounded", rect: { x: 0.1, y: 0.1, width: 0.8, height: 0.4 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.1, y: 0.52, width: 0.8, height: 0.4 } }],
        fontSizes: { heading: 92, body: 35 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.12, y: 0.12, width: 0.76, height: 0.76 } }],
        fontSizes: { heading: 136, body: 46 }
      },
      withPhoto: {
        photoSlot: { shape: "rounded", rect: { x: 0.1, y: 0.08, width: 0.8, height: 0.44 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.1, y: 0.545, width: 0.8, height: 0.38 } }],
        fontSizes: { heading: 100, body: 38 }
      }
    }
  }
};
