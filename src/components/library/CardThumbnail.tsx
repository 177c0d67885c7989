import { useState, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";

import { getPalette } from "../../data/palettes";
import { usePhotoSource } from "../../hooks/usePhotoSource";
import { useThumbnail } from "../../hooks/useThumbnail";
import { scaleSize } from "../../services/geometry/rects";
import { CARD_WIDTH, getCardSize } from "../../services/layout/cardDimensions";
import { radii, shadows } from "../../theme/theme";
import type { CardWithPhoto } from "../../types/card";
import { CardCanvas } from "../canvas/CardCanvas";

type CardThumbnailProps = CardWithPhoto & { width: number };

function ThumbnailContent({ card, photo, width }: CardThumbnailProps): ReactNode {
  const { uri, liveScene } = useThumbnail({ card, photo });
  const photoSource = usePhotoSource(photo);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  return (
    <>
      {liveScene && loadedUri !== uri && (
        <CardCanvas scene={liveScene} width={width} photoSource={photoSource} />
      )}
      {uri !== undefined && (
        <Image
          source={{ uri }}
          fadeDuration={0}
          onLoad={() => setLoadedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

/** Shows the cached image of the card, or the live canvas until that image exists. */
export function CardThumbnail({ card, photo, width }: CardThumbnailProps): ReactNode {
  const size = scaleSize(getCardSize(card.sizeKey), width / CARD_WIDTH);
  return (
    <View
      aria-hidden
      style={[styles.shadow, size, { backgroundColor: getPalette(card.paletteId).background }]}
    >
      <View style={styles.clip}>
        {/* The key discards the previous image as soon as the card changes. */}
        <ThumbnailContent key={card.updatedAt} card={card} photo={photo} width={width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { ...shadows.card, borderRadius: radii.card },
  clip: { flex: 1, borderRadius: radii.card, overflow: "hidden" }
});
