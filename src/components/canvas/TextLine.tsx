import type { ReactNode } from "react";
import { Platform, Text } from "react-native";

import { getRectStyle } from "./getRectStyle";
import { createCenteredRect, getRectCenter } from "../../services/geometry/rects";
import type { Alignment } from "../../types/card";
import type { SceneTextBlock, SceneTextLine } from "../../types/scene";

/**
 * Android rounds font sizes up to whole pixels, which widens small text. Smaller text is therefore
 * laid out at this size and scaled down. iOS supports fractional sizes.
 */
const MIN_LAYOUT_FONT_SIZE = Platform.OS === "ios" ? 0 : 32;

// The box is larger than its text, so the platform neither rewraps it nor clips a swash.
const EXTRA_BOX_WIDTH_EM = 4;
const BOX_HEIGHT_EM = 2;

const BOX_SHIFT_DIRECTIONS: Record<Alignment, number> = { left: 1, center: 0, right: -1 };

type TextLineProps = { line: SceneTextLine; block: SceneTextBlock; unitSize: number };

export function TextLine({ line, block, unitSize }: TextLineProps): ReactNode {
  const fontSize = Math.max(block.fontSize * unitSize, MIN_LAYOUT_FONT_SIZE);
  const scale = (block.fontSize * unitSize) / fontSize;
  const extraWidth = EXTRA_BOX_WIDTH_EM * block.fontSize;
  const lineCenter = getRectCenter(line.rect);
  const box = createCenteredRect(
    { x: lineCenter.x + (BOX_SHIFT_DIRECTIONS[block.anchor] * extraWidth) / 2, y: lineCenter.y },
    {
      width: (line.rect.width + extraWidth) / scale,
      height: (BOX_HEIGHT_EM * block.fontSize) / scale
    }
  );
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="clip"
      style={{
        ...getRectStyle(box, unitSize),
        maxWidth: box.width * unitSize,
        color: block.color,
        fontFamily: block.font,
        fontSize,
        lineHeight: BOX_HEIGHT_EM * fontSize,
        includeFontPadding: false,
        textAlign: block.anchor,
        writingDirection: line.direction,
        transform: [{ scale }]
      }}
    >
      {line.text}
    </Text>
  );
}
