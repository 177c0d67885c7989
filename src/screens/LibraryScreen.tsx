import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { PendingScreen } from "../components/controls/PendingScreen";
import { Screen } from "../components/controls/Screen";
import { CardGrid } from "../components/library/CardGrid";
import { CardMenu } from "../components/library/CardMenu";
import { EmptyLibrary } from "../components/library/EmptyLibrary";
import { FloatingButton } from "../components/library/FloatingButton";
import { LibraryMenu, type LibraryMenuItem } from "../components/library/LibraryMenu";
import { LibraryTopBar } from "../components/library/LibraryTopBar";
import { useAdapters } from "../hooks/useAdapters";
import { useCardActions } from "../hooks/useCardActions";
import { useCardList } from "../hooks/useCardList";
import { useCardSelection } from "../hooks/useCardSelection";
import { usePendingPhoto } from "../hooks/usePendingPhoto";
import { useToast } from "../hooks/useToast";
import type { Card } from "../types/card";
import type { RouteProps } from "../types/navigation";

type MenuSubject = Card | "library";

export function LibraryScreen({ navigation }: RouteProps<"Library">): ReactNode {
  const { playHaptic } = useAdapters();
  const toast = useToast();
  const actions = useCardActions(toast);
  const { selectedIds, startSelection, toggleCard, endSelection } = useCardSelection();
  const [searchText, setSearchText] = useState("");
  const [menuSubject, setMenuSubject] = useState<MenuSubject | null>(null);
  const list = useCardList("active", searchText);

  function openEditor(cardId: string): void {
    Keyboard.dismiss();
    navigation.navigate("Editor", { cardId });
  }
  usePendingPhoto(toast, openEditor);

  if (list.status !== "ready") {
    return <PendingScreen query={list} errorTitle="Couldn’t load your cards" />;
  }
  const { items } = list.value;
  const isLibraryEmpty = items.length === 0 && list.value.searchText === "";

  function openDesignPicker(): void {
    // The new card may not match the current search.
    setSearchText("");
    navigation.navigate("DesignPicker");
  }

  function openMenu(subject: MenuSubject): void {
    Keyboard.dismiss();
    setMenuSubject(subject);
  }

  function handleLongPress(card: Card): void {
    playHaptic();
    openMenu(card);
  }

  function handleMenuItem(item: LibraryMenuItem): void {
    setMenuSubject(null);
    if (item === "Select") {
      startSelection();
    } else {
      navigation.navigate(item);
    }
  }

  function trashSelectedCards(cardIds: string[]): void {
    actions.trashCards(cardIds);
    endSelection();
  }

  const closeMenu = (): void => setMenuSubject(null);
  const menu =
    menuSubject === "library" ? (
      <LibraryMenu hasCards={items.length > 0} onChoose={handleMenuItem} onClose={closeMenu} />
    ) : (
      menuSubject && (
        <CardMenu
          card={menuSubject}
          actions={actions}
          onSelect={() => toggleCard(menuSubject.id)}
          onClose={closeMenu}
        />
      )
    );

  return (
    <Screen overlay={menu} toast={toast}>
      <LibraryTopBar
        selectedCount={selectedIds?.length}
        onEndSelection={endSelection}
        onOpenTrash={() => navigation.navigate("Trash")}
        onOpenMenu={() => openMenu("library")}
      />
      {isLibraryEmpty ? (
        <EmptyLibrary onCreate={openDesignPicker} />
      ) : (
        <>
          <CardGrid
            items={items}
            searchText={searchText}
            selectedIds={selectedIds}
            onSearch={setSearchText}
            onPressCard={selectedIds ? toggleCard : openEditor}
            onLongPressCard={handleLongPress}
            onOpenCardMenu={openMenu}
            onEndReached={list.loadMore}
          />
          {selectedIds === null && (
            <FloatingButton label="New card" icon="add" onPress={openDesignPicker} />
          )}
          {selectedIds !== null && selectedIds.length > 0 && (
            <FloatingButton
              label="Move to Trash"
              icon="trash-outline"
              variant="destructive"
              onPress={() => trashSelectedCards(selectedIds)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
