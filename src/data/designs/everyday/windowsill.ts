import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const windowsill: Design = {
  id: "windowsill",
  name: "Windowsill",
  category: "everyday",
  defaultHeading: "Thinking of you",
  defaultMessage: "Sending a little sunshine from my window to yours.",
  defaultPaletteId: "meadow",
  defaultTypeStyleId: "classic",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "portrait",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.515, width: 0.84, height: 0.405 } }
        ],
        fontSizes: { heading: 104, body: 35 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.3, y: 0.06, width: 0.4, height: 0.405 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.535, width: 0.84, height: 0.385 } }
        ],
        fontSizes: { heading: 96, body: 33 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.505, width: 0.84, height: 0.431 } }
        ],
        fontSizes: { heading: 132, body: 36 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.25, y: 0.056, width: 0.5, height: 0.49 } },
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.08, y: 0.605, width: 0.84, height: 0.33 } }
        ],
        fontSizes: { heading: 102, body: 36 }
      }
    }
  }
};
