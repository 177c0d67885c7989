import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme/theme";
import type { EditorTab } from "../../types/editor";
import { Icon, type IconName } from "../controls/Icon";
import { ThemedText } from "../controls/ThemedText";
import { Touchable } from "../controls/Touchable";

const TABS: { tab: EditorTab; label: string; icon: IconName }[] = [
  { tab: "text", label: "Text", icon: "text-outline" },
  { tab: "event", label: "Event", icon: "calendar-outline" },
  { tab: "photo", label: "Photo", icon: "image-outline" },
  { tab: "style", label: "Style", icon: "color-palette-outline" },
  { tab: "decor", label: "Decor", icon: "sparkles-outline" },
  { tab: "size", label: "Size", icon: "resize-outline" }
];

export function EditorTabBar({
  activeTab,
  onSelect
}: {
  activeTab: EditorTab;
  onSelect: (tab: EditorTab) => void;
}): ReactNode {
  return (
    <View role="tablist" aria-label="Editor tools" style={styles.bar}>
      {TABS.map(({ tab, label, icon }) => {
        const isActive = tab === activeTab;
        const color = isActive ? "textPrimary" : "textSecondary";
        return (
          <Touchable
            key={tab}
            role="tab"
            label={label}
            aria-selected={isActive}
            onPress={() => onSelect(tab)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon name={icon} color={color} />
            </View>
            <ThemedText variant="caption" color={color} isCompact>
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border
  },
  tab: { flex: 1, minHeight: 60, alignItems: "center" },
  indicator: {
    width: 48,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surface
  },
  activeIndicator: { backgroundColor: colors.selection }
});
