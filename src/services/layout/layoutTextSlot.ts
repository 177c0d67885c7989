import { fitTexts, type FittedText } from "./fitText";
import type { TextMeasurer } from "./measureText";
import type { StyledText } from "./styleCardText";
import { forceWritingDirection } from "./writingDirection";
import type { Alignment } from "../../types/card";
import type { SlotField, TextSlot } from "../../types/catalog";
import type { Rect } from "../../types/geometry";
import type { SceneTextBlock } from "../../types/scene";
import { sumNumbers } from "../geometry/numbers";
import { getBoundingRect } from "../geometry/rects";

type TextSlotLayout = { blocks: SceneTextBlock[]; dividers: Rect[]; cutOffFields: SlotField[] };

type TextSlotOptions = { texts: StyledText[]; alignment: Alignment; measureWidth: TextMeasurer };

/** The fraction of the free space that lies before the content. */
const ALIGNMENT_FACTORS = { left: 0, top: 0, center: 0.5, right: 1, bottom: 1 };

const DIVIDER_WIDTH_EM = 6;
const DIVIDER_HEIGHT_EM = 0.6;

function getAlignedX(width: number, slotRect: Rect, alignment: Alignment): number {
  return slotRect.x + (slotRect.width - width) * ALIGNMENT_FACTORS[alignment];
}

function positionBlock(
  text: FittedText,
  top: number,
  slotRect: Rect,
  alignment: Alignment
): SceneTextBlock {
  const { style, fontSize, lineHeight } = text;
  const lines = text.lines.map((line, index) => {
    const width = line.width * fontSize;
    return {
      text: forceWritingDirection(line.text, line.direction),
      direction: line.direction,
      rect: {
        x: getAlignedX(width, slotRect, alignment),
        y: top + index * lineHeight,
        width,
        height: lineHeight
      }
    };
  });
  return {
    field: style.field,
    font: style.font,
    color: style.color,
    fontSize,
    anchor: text.usesFallbackFont ? alignment : "center",
    bounds: getBoundingRect(lines.map((line) => line.rect)),
    lines
  };
}

function positionDivider(
  text: FittedText,
  top: number,
  slotRect: Rect,
  alignment: Alignment
): Rect {
  const width = DIVIDER_WIDTH_EM * text.fontSize;
  const height = DIVIDER_HEIGHT_EM * text.fontSize;
  return {
    x: getAlignedX(width, slotRect, alignment),
    y: top + (text.spaceAbove - height) / 2,
    width,
    height
  };
}

/** Fits the `texts` that belong to `slot` and stacks them inside its rectangle. */
export function layoutTextSlot(
  slot: TextSlot,
  { texts, alignment, measureWidth }: TextSlotOptions
): TextSlotLayout {
  const slotTexts = slot.fields.flatMap((field) => texts.filter((text) => text.field === field));
  const fittedTexts = fitTexts(slotTexts, slot.rect, measureWidth);
  const visibleTexts = fittedTexts.filter((text) => text.lines.length > 0);
  const stackHeight = sumNumbers(
    visibleTexts.map((text) => text.spaceAbove + text.lines.length * text.lineHeight)
  );

  const blocks: SceneTextBlock[] = [];
  const dividers: Rect[] = [];
  let top =
    slot.rect.y +
    (slot.rect.height - stackHeight) * ALIGNMENT_FACTORS[slot.verticalAlignment ?? "center"];
  for (const text of visibleTexts) {
    if (text.style.hasDivider && blocks.length > 0) {
      dividers.push(positionDivider(text, top, slot.rect, alignment));
    }
    const block = positionBlock(text, top + text.spaceAbove, slot.rect, alignment);
    blocks.push(block);
    top = block.bounds.y + block.bounds.height;
  }
  const cutOffFields = fittedTexts.filter((text) => text.isCutOff).map((text) => text.style.field);
  return { blocks, dividers, cutOffFields: [...new Set(cutOffFields)] };
}
