import { MAX_TEXT_LENGTHS } from "../../data/cardRules";
import { truncateText } from "../text/truncateText";

/** Shortens `baseTitle` when the result would exceed the title's maximum length. */
export function appendTitleSuffix(baseTitle: string, suffix: string): string {
  return truncateText(baseTitle, MAX_TEXT_LENGTHS.title - suffix.length).trimEnd() + suffix;
}
