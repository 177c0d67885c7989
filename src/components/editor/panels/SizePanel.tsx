import { useDeferredValue, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { outputSizes } from "../../../data/outputSizes";
import { useDeviceLocale } from "../../../hooks/useDeviceLocale";
import type { CardEditor } from "../../../hooks/useEditSession";
import { usePhotoSource } from "../../../hooks/usePhotoSource";
import { formatPageSize, formatPixelSize } from "../../../services/export/describeOutput";
import { buildCardScene } from "../../../services/layout/buildCardScene";
import { breakBeforeLastWord } from "../../../services/text/phrases";
import { shadows, spacing } from "../../../theme/theme";
import type { PhotoAsset } from "../../../types/card";
import { CardCanvas } from "../../canvas/CardCanvas";
import { LabeledSection } from "../../controls/LabeledSection";
import { OptionTile } from "../../controls/OptionTile";
import { ThemedText } from "../../controls/ThemedText";

const MAX_MINIATURE_WIDTH = 60;
const MINIATURE_WIDTH_RATIO = 0.135;

export function SizePanel({
  editor: { card, updateCard },
  photo
}: {
  editor: CardEditor;
  photo: PhotoAsset | null;
}): ReactNode {
  const locale = useDeviceLocale();
  const photoSource = usePhotoSource(photo);
  const miniatureWidth = Math.min(
    MAX_MINIATURE_WIDTH,
    useWindowDimensions().width * MINIATURE_WIDTH_RATIO
  );
  // Five canvases are slow to mount, so the tab appears first and they follow.
  const showsMiniatures = useDeferredValue(true, false);

  return (
    <>
      <LabeledSection label="Card size" />
      <View role="radiogroup" aria-label="Card size" style={styles.tiles}>
        {outputSizes.map(({ key, name }) => (
          <OptionTile
            key={key}
            label={`${name}, ${formatPageSize(key)}`}
            isSelected={key === card.sizeKey}
            onPress={() => updateCard({ sizeKey: key })}
            style={styles.tile}
          >
            <View
              aria-hidden
              style={[styles.miniatureArea, { height: miniatureWidth * Math.SQRT2 }]}
            >
              {showsMiniatures && (
                <View style={shadows.control}>
                  <CardCanvas
                    scene={buildCardScene({ card, photo }, locale, key)}
                    width={miniatureWidth}
                    photoSource={photoSource}
                  />
                </View>
              )}
            </View>
            <ThemedText variant="label" isCompact numberOfLines={1} adjustsFontSizeToFit>
              {name}
            </ThemedText>
            <ThemedText variant="footnote" color="textSecondary" isCentered isCompact>
              {breakBeforeLastWord(formatPageSize(key))}
            </ThemedText>
          </OptionTile>
        ))}
      </View>
      <ThemedText variant="caption" color="textSecondary" isCentered>
        As a PNG, this card is {formatPixelSize(card.sizeKey)}.
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: spacing.xs },
  tile: { flex: 1, justifyContent: "flex-start", paddingVertical: spacing.sm },
  miniatureArea: { justifyContent: "flex-end", marginBottom: spacing.sm }
});
