import type { ComponentType, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppIconSheet } from "./AppIconSheet";
import { CardSheet } from "./CardSheet";
import { IdentitySheet } from "./IdentitySheet";
import { StickerSheet } from "./StickerSheet";
import { useBundledFonts } from "../../src/hooks/useBundledFonts";
import { colors } from "../../src/theme/theme";

type SheetProps = { query: URLSearchParams };

const SHEETS_BY_NAME: Record<string, ComponentType<SheetProps>> = {
  "app-icons": AppIconSheet,
  cards: CardSheet,
  identity: IdentitySheet,
  stickers: StickerSheet
};

/** The page at `?sheet=<name>`. docs/adding-a-design.md lists its query parameters. */
export function ContactSheet({ query }: SheetProps): ReactNode {
  const areFontsLoaded = useBundledFonts();
  const Sheet = SHEETS_BY_NAME[query.get("sheet") ?? ""] ?? CardSheet;
  return (
    areFontsLoaded && (
      <ScrollView>
        <View role="main" style={styles.page}>
          <Sheet query={query} />
        </View>
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: "flex-start", backgroundColor: colors.inset }
});
