import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { ThemedText } from "./ThemedText";
import { spacing } from "../../theme/theme";

export type SummaryRowProps = {
  icon: IconName;
  title: string;
  titleVariant?: "heading" | "bodyStrong";
  details?: readonly string[];
  isDestructive?: boolean;
  trailing?: ReactNode;
};

export function SummaryRow({
  icon,
  title,
  titleVariant = "bodyStrong",
  details = [],
  isDestructive,
  trailing
}: SummaryRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconBadge name={icon} tone={isDestructive ? "error" : "notice"} />
      <View style={styles.texts}>
        <ThemedText variant={titleVariant} color={isDestructive ? "error" : "textPrimary"}>
          {title}
        </ThemedText>
        {details.map((detail) => (
          <ThemedText key={detail} variant="caption" color="textSecondary">
            {detail}
          </ThemedText>
        ))}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 }
});
