import { MAX_ADDITIONAL_RECIPIENT_COUNT, MAX_TEXT_LENGTHS } from "../../data/cardRules";
import { removeBrokenCharacters } from "../text/removeBrokenCharacters";
import { splitLines } from "../text/splitLines";
import { truncateText } from "../text/truncateText";

/** `problem` is a sentence for the user, or `null` when `names` can be used. */
type ParsedRecipientList = { names: string[]; problem: string | null };

/** Bullets, checkboxes and list numbers such as "1." or "(2)". */
const LIST_MARKERS =
  /^(?:(?:[•◦▪▫‣⁃●○■□·☐☑✓✔\uf0b7]\ufe0f?|[-–—*+](?= |$)|\[[ x]?\]|\(?\d{1,3}[.)](?!\d)) ?)+/i;
/** Zero-width spaces and the direction controls that phones wrap around copied names. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** A spreadsheet quotes a cell that contains a comma or a quotation mark. */
const QUOTED_CELL = /^"((?:[^"]|"")*)"$/;
/** Far above any valid list; longer input is refused without being parsed. */
const MAX_INPUT_LENGTH = 50_000;
const EXCERPT_LENGTH = 20;

function cleanLine(line: string): string {
  const text = removeBrokenCharacters(line)
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\s+/g, " ")
    .trim();
  const unquotedText = QUOTED_CELL.exec(text)?.[1]?.replaceAll('""', '"') ?? text;
  return unquotedText.replace(LIST_MARKERS, "").trim().normalize("NFC");
}

function findProblem(lines: string[], nameCount: number): string | null {
  const overlongLine = lines.find((line) => line.length > MAX_TEXT_LENGTHS.recipient);
  if (overlongLine !== undefined) {
    const lineNumber = lines.indexOf(overlongLine) + 1;
    const excerpt = truncateText(overlongLine, EXCERPT_LENGTH).trimEnd();
    return `Line ${lineNumber} (“${excerpt}…”) is longer than ${MAX_TEXT_LENGTHS.recipient} characters.`;
  }
  if (nameCount > MAX_ADDITIONAL_RECIPIENT_COUNT) {
    return `That’s ${nameCount} names. One card holds up to ${MAX_ADDITIONAL_RECIPIENT_COUNT}.`;
  }
  return null;
}

/** Reads one recipient per line. A comma does not separate recipients. */
export function parseRecipientList(text: string): ParsedRecipientList {
  if (text.length > MAX_INPUT_LENGTH) {
    return {
      names: [],
      problem: `That’s too much text. One card holds up to ${MAX_ADDITIONAL_RECIPIENT_COUNT} names.`
    };
  }
  const lines = splitLines(text).map(cleanLine);
  const names = lines.filter(Boolean);
  return { names, problem: findProblem(lines, names.length) };
}
