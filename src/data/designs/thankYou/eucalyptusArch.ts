import type { Design } from "../../../types/catalog";
import { SLOT_FIELDS } from "../../cardRules";

export const eucalyptusArch: Design = {
  id: "eucalyptus-arch",
  name: "Eucalyptus Arch",
  category: "thankYou",
  defaultHeading: "With love and thanks",
  defaultMessage: "Having you there meant more to us than words could ever say.",
  defaultPaletteId: "meadow",
  defaultTypeStyleId: "flowing",
  defaultFrameId: null,
  defaultAlignment: "center",
  defaultSizeKey: "a5",
  layout: {
    square: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.22, y: 0.345, width: 0.56, height: 0.505 } }
        ],
        fontSizes: { heading: 98, body: 33 }
      },
      withPhoto: {
        photoSlot: { shape: "arch", rect: { x: 0.085, y: 0.16, width: 0.42, height: 0.7 } },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.57, y: 0.14, width: 0.35, height: 0.72 } }],
        fontSizes: { heading: 76, body: 33 }
      }
    },
    tall: {
      withoutPhoto: {
        textSlots: [
          { fields: SLOT_FIELDS, rect: { x: 0.195, y: 0.29, width: 0.61, height: 0.58 } }
        ],
        fontSizes: { heading: 122, body: 36 }
      },
      withPhoto: {
        photoSlot: {
          shape: "arch",
          rect: { x: 0.17, y: 0.09, width: 0.66, height: 0.505 },
          aspectRatio: 0.9
        },
        textSlots: [{ fields: SLOT_FIELDS, rect: { x: 0.1, y: 0.64, width: 0.8, height: 0.295 } }],
        fontSizes: { heading: 90, body: 33 }
      }
    }
  }
};
