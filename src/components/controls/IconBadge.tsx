import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { colors, radii, sizes } from "../../theme/theme";

type IconBadgeProps = { name: IconName; tone?: "notice" | "error" };

export function IconBadge({ name, tone = "notice" }: IconBadgeProps): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Background`] }]}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center"
  }
});
