import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CardTile } from "./CardTile";
import { FLOATING_BUTTON_CLEARANCE } from "./FloatingButton";
import { TileGrid } from "./TileGrid";
import { NoResultsIllustration } from "../../artwork/identity/NoResultsIllustration";
import { colors, spacing } from "../../theme/theme";
import type { Card, CardWithPhoto } from "../../types/card";
import { EmptyState } from "../controls/EmptyState";
import { InputBox } from "../controls/InputBox";
import { ScreenTitle } from "../controls/ScreenTitle";

const MAX_SEARCH_LENGTH = 100;

type CardGridProps = {
  items: CardWithPhoto[];
  searchText: string;
  /** `null` outside selection mode. */
  selectedIds: string[] | null;
  onSearch: (searchText: string) => void;
  onPressCard: (cardId: string) => void;
  onLongPressCard: (card: Card) => void;
  onOpenCardMenu: (card: Card) => void;
  onEndReached: () => void;
};

export function CardGrid({
  items,
  searchText,
  selectedIds,
  onSearch,
  onPressCard,
  onLongPressCard,
  onOpenCardMenu,
  onEndReached
}: CardGridProps): ReactNode {
  return (
    <TileGrid
      items={items}
      getKey={({ card }) => card.id}
      renderTile={({ card, photo }, width) => (
        <CardTile
          card={card}
          photo={photo}
          width={width}
          isSelected={selectedIds?.includes(card.id)}
          onPress={() => onPressCard(card.id)}
          onLongPress={() => onLongPressCard(card)}
          onOpenMenu={() => onOpenCardMenu(card)}
        />
      )}
      header={
        <View style={styles.header}>
          <ScreenTitle title="Your cards" />
          <InputBox
            label="Search"
            icon="search-outline"
            placeholder="Search names and messages"
            value={searchText}
            onChangeText={onSearch}
            onClear={() => onSearch("")}
            maxLength={MAX_SEARCH_LENGTH}
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.search}
          />
        </View>
      }
      emptyState={
        <EmptyState
          Illustration={NoResultsIllustration}
          title="No matches"
          message="Try a name or a title, or a word or two that you wrote in the message."
        />
      }
      bottomClearance={FLOATING_BUTTON_CLEARANCE}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.lg },
  search: { borderColor: colors.inset, backgroundColor: colors.inset }
});
