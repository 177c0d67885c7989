import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { colors } from "../../../theme/theme";
import type { SnapGuides } from "../../../types/editor";

export function CenterGuides({ guides }: { guides: SharedValue<SnapGuides> }): ReactNode {
  const verticalStyle = useAnimatedStyle(() => ({ opacity: guides.get().verticalCenter ? 1 : 0 }));
  const horizontalStyle = useAnimatedStyle(() => ({
    opacity: guides.get().horizontalCenter ? 1 : 0
  }));
  return (
    <>
      <Animated.View style={[styles.guide, styles.vertical, verticalStyle]} />
      <Animated.View style={[styles.guide, styles.horizontal, horizontalStyle]} />
    </>
  );
}

const GUIDE_WIDTH = 1.5;

const styles = StyleSheet.create({
  guide: { position: "absolute", backgroundColor: colors.snapGuide },
  vertical: { top: 0, bottom: 0, left: "50%", width: GUIDE_WIDTH, marginLeft: -GUIDE_WIDTH / 2 },
  horizontal: { left: 0, right: 0, top: "50%", height: GUIDE_WIDTH, marginTop: -GUIDE_WIDTH / 2 }
});
