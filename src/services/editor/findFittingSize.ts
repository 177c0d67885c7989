import { outputSizes } from "../../data/outputSizes";
import type { CardWithPhoto } from "../../types/card";
import type { OutputSize } from "../../types/catalog";
import type { DeviceLocale } from "../../types/scene";
import { buildCardScene } from "../layout/buildCardScene";
import { getCutOffFields } from "../layout/getCutOffFields";

/** Returns the first output size at which none of the card's text is cut off. */
export function findFittingSize(item: CardWithPhoto, locale: DeviceLocale): OutputSize | undefined {
  return outputSizes.find(
    ({ key }) => getCutOffFields(buildCardScene(item, locale, key)).length === 0
  );
}
