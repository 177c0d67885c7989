import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/theme";
import { ThemedText } from "../controls/ThemedText";

type TileCaptionProps = { title: string; subtitle: string; hasMenuButton?: boolean };

export function TileCaption({ title, subtitle, hasMenuButton }: TileCaptionProps): ReactNode {
  return (
    <View style={styles.caption}>
      <ThemedText variant="bodyStrong" numberOfLines={1} isCompact>
        {title}
      </ThemedText>
      <ThemedText
        variant="caption"
        color="textSecondary"
        style={hasMenuButton && styles.besideMenuButton}
        numberOfLines={1}
        isCompact
      >
        {subtitle}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  besideMenuButton: { marginRight: spacing.xl },
  caption: { paddingTop: spacing.sm }
});
