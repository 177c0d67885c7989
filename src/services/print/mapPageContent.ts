import type { PrintPage, PrintPlacement } from "../../types/print";

/** Converts the contents one at a time. Content that is placed repeatedly is converted once. */
export async function mapPageContent<Input, Output>(
  page: PrintPage<Input>,
  convertContent: (content: Input) => Promise<Output>
): Promise<PrintPage<Output>> {
  const outputsByInput = new Map<Input, Output>();
  const placements: PrintPlacement<Output>[] = [];
  for (const placement of page.placements) {
    const content =
      outputsByInput.get(placement.content) ?? (await convertContent(placement.content));
    outputsByInput.set(placement.content, content);
    placements.push({ ...placement, content });
  }
  return { ...page, placements };
}
