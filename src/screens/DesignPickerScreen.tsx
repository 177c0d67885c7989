import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ChipGroup } from "../components/controls/ChipGroup";
import { Screen } from "../components/controls/Screen";
import { ScreenTitle } from "../components/controls/ScreenTitle";
import { TopBar } from "../components/controls/TopBar";
import { BlankTile } from "../components/library/BlankTile";
import { DesignTile } from "../components/library/DesignTile";
import { TileGrid } from "../components/library/TileGrid";
import { CATEGORY_LABELS, designCategories } from "../data/designCategories";
import { blankTemplate } from "../data/designs/blankTemplate";
import { useCardActions } from "../hooks/useCardActions";
import { useDesignPreviews } from "../hooks/useDesignPreviews";
import { useToast } from "../hooks/useToast";
import { spacing } from "../theme/theme";
import type { DesignCategory, Template } from "../types/catalog";
import type { ChoiceOption } from "../types/controls";
import type { RouteProps } from "../types/navigation";

type CategoryFilter = DesignCategory | "all";

const CATEGORY_OPTIONS: ChoiceOption<CategoryFilter>[] = [
  { value: "all", label: "All" },
  ...designCategories.map((value) => ({ value, label: CATEGORY_LABELS[value] }))
];

export function DesignPickerScreen({ navigation }: RouteProps<"DesignPicker">): ReactNode {
  const toast = useToast();
  const { createCard } = useCardActions(toast);
  const [category, setCategory] = useState<CategoryFilter>("all");
  const previews = useDesignPreviews().filter(
    ({ design }) => category === "all" || design.category === category
  );

  function startCard(template: Template): void {
    // The screen still receives taps while the Editor replaces it.
    if (navigation.isFocused()) {
      createCard(template, (cardId) => navigation.replace("Editor", { cardId }));
    }
  }

  return (
    <Screen toast={toast}>
      <TopBar onBack={() => navigation.goBack()} />
      <View style={styles.header}>
        <ScreenTitle title="Choose a design" />
        <ChipGroup
          label="Category"
          isTabList
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      </View>
      <TileGrid
        key={category}
        items={["blank" as const, ...previews]}
        getKey={(item) => (item === "blank" ? item : item.design.id)}
        renderTile={(item, width) =>
          item === "blank" ? (
            <BlankTile width={width} onPress={() => startCard(blankTemplate)} />
          ) : (
            <DesignTile {...item} width={width} onPress={() => startCard(item.design)} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }
});
