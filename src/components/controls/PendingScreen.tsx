import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ErrorState } from "./ErrorState";
import { Screen } from "./Screen";
import { TopBar } from "./TopBar";
import { WrenMark } from "../../artwork/identity/WrenMark";
import { colors, spacing } from "../../theme/theme";
import type { AsyncValue } from "../../types/controls";

type PendingScreenProps = { query: AsyncValue<unknown>; errorTitle: string; onBack?: () => void };

/** Stands in for a screen whose data is loading or failed to load. */
export function PendingScreen({ query, errorTitle, onBack }: PendingScreenProps): ReactNode {
  return (
    <Screen>
      <TopBar onBack={onBack} />
      {query.status === "failed" ? (
        <ErrorState title={errorTitle} onRetry={query.reload} />
      ) : (
        <View style={styles.loading}>
          <WrenMark size={88} />
          <ActivityIndicator aria-label="Loading" color={colors.focus} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingBottom: 2 * spacing.xxl
  }
});
