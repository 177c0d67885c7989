import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyTrashIllustration } from "../artwork/identity/EmptyTrashIllustration";
import { Button } from "../components/controls/Button";
import { EmptyState } from "../components/controls/EmptyState";
import { PendingScreen } from "../components/controls/PendingScreen";
import { Screen } from "../components/controls/Screen";
import { ScreenTitle } from "../components/controls/ScreenTitle";
import { ScrollColumn } from "../components/controls/ScrollColumn";
import { TopBar } from "../components/controls/TopBar";
import { EmptyTrashSheet } from "../components/library/EmptyTrashSheet";
import { TrashRow } from "../components/library/TrashRow";
import { useCardActions } from "../hooks/useCardActions";
import { useCardList } from "../hooks/useCardList";
import { useLibraryCounts } from "../hooks/useLibraryCounts";
import { useToast } from "../hooks/useToast";
import { contentColumn, spacing } from "../theme/theme";
import type { RouteProps } from "../types/navigation";

export function TrashScreen({ navigation }: RouteProps<"Trash">): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = useToast();
  const actions = useCardActions(toast);
  const list = useCardList("trashed");
  const counts = useLibraryCounts();
  // The confirmation keeps its count while the deletion updates `counts`.
  const [countToConfirm, setCountToConfirm] = useState<number | null>(null);

  const goBack = (): void => navigation.goBack();
  if (list.status !== "ready" || counts.status !== "ready") {
    const reload = (): void => [list, counts].forEach((query) => query.reload());
    return (
      <PendingScreen
        query={{ ...(list.status === "ready" ? counts : list), reload }}
        errorTitle="Couldn’t open Trash"
        onBack={goBack}
      />
    );
  }

  const { items } = list.value;
  const closeConfirmation = (): void => setCountToConfirm(null);
  const confirmation = countToConfirm !== null && (
    <EmptyTrashSheet
      cardCount={countToConfirm}
      isBusy={actions.isBusy}
      onConfirm={() => actions.emptyTrash(closeConfirmation)}
      onCancel={closeConfirmation}
    />
  );
  const emptyButton = items.length > 0 && (
    <Button
      label="Empty Trash"
      variant="destructive"
      isCompact
      onPress={() => setCountToConfirm(counts.value.trashedCount)}
    />
  );

  return (
    <Screen overlay={confirmation} toast={toast}>
      <TopBar onBack={goBack} actions={emptyButton} />
      {items.length === 0 ? (
        <ScrollColumn>
          <EmptyState
            Illustration={EmptyTrashIllustration}
            title="Trash is empty"
            message="Cards that you remove wait here, in case you change your mind."
          />
        </ScrollColumn>
      ) : (
        <FlatList
          data={items}
          keyExtractor={({ card }) => card.id}
          renderItem={({ item }) => (
            <TrashRow {...item} onRestore={() => actions.restoreCard(item.card)} />
          )}
          ListHeaderComponent={
            <ScreenTitle title="Trash" subtitle="Cards stay here until you empty it." />
          }
          onEndReached={list.loadMore}
          onEndReachedThreshold={1}
          windowSize={3}
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...contentColumn, paddingHorizontal: spacing.lg }
});
