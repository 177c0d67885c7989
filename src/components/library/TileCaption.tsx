import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/theme";
import { ThemedText } from "../controls/ThemedText";

type TileCaptionProps = { title: string; subtitle: string };

export function TileCaption({ title, subtitle }: TileCaptionProps): ReactNode {
  return (
    <View style={styles.caption}>
      <ThemedText variant="bodyStrong" numberOfLines={1} isCompact>
        {title}
      </ThemedText>
      <ThemedText variant="caption" color="textSecondary" numberOfLines={1} isCompact>
        {subtitle}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: spacing.sm }
});
