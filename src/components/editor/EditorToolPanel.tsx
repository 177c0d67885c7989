import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { EditorTabBar } from "./EditorTabBar";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { spacing } from "../../theme/theme";
import type { EditorTab } from "../../types/editor";
import { BottomPanel } from "../controls/BottomPanel";

const PANEL_HEIGHT = 246;
const MAX_PANEL_HEIGHT_RATIO = 0.36;

type EditorToolPanelProps = PropsWithChildren<{
  activeTab: EditorTab;
  onSelectTab: (tab: EditorTab) => void;
}>;

/**
 * Every tab has the same height, so the card keeps its position. With the keyboard open, the panel
 * fits its content.
 */
export function EditorToolPanel({
  activeTab,
  onSelectTab,
  children
}: EditorToolPanelProps): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = Math.min(
    PANEL_HEIGHT * Math.max(1, fontScale),
    windowHeight * MAX_PANEL_HEIGHT_RATIO
  );
  return (
    <BottomPanel>
      <ScrollView
        key={activeTab}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={!isKeyboardVisible && { height }}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {!isKeyboardVisible && <EditorTabBar activeTab={activeTab} onSelect={onSelectTab} />}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm
  }
});
