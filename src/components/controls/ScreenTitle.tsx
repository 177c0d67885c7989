import type { ReactNode } from "react";
import { View } from "react-native";

import { ThemedText } from "./ThemedText";

export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View>
      <ThemedText role="heading" variant="title">
        {title}
      </ThemedText>
      {subtitle !== undefined && <ThemedText color="textSecondary">{subtitle}</ThemedText>}
    </View>
  );
}
