import type { ReactNode } from "react";
import { View } from "react-native";

import { getRectStyle } from "./getRectStyle";
import { TextLine } from "./TextLine";
import { getArtColors } from "../../artwork/artColors";
import { OrnamentRule } from "../../artwork/motifs/OrnamentRule";
import type { Scene } from "../../types/scene";

export function TextLayer({ scene, unitSize }: { scene: Scene; unitSize: number }): ReactNode {
  return (
    <>
      {scene.dividers.map((rect, index) => (
        <View key={index} style={getRectStyle(rect, unitSize)}>
          <OrnamentRule color={getArtColors(scene.palette).gold.base} />
        </View>
      ))}
      {scene.textBlocks.flatMap((block, blockIndex) =>
        block.lines.map((line, lineIndex) => (
          <TextLine
            key={`${blockIndex}:${lineIndex}`}
            line={line}
            block={block}
            unitSize={unitSize}
          />
        ))
      )}
    </>
  );
}
