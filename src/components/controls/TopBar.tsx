import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "./IconButton";
import { spacing } from "../../theme/theme";

type TopBarProps = PropsWithChildren<{ onBack?: () => void; actions?: ReactNode }>;

export function TopBar({ onBack, actions, children }: TopBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton label="Back" icon="chevron-back" onPress={onBack} style={styles.back} />
      )}
      <View style={styles.content}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.sm,
    paddingRight: spacing.md
  },
  back: { marginLeft: -spacing.xs },
  content: { flex: 1, flexDirection: "row", alignItems: "center" }
});
