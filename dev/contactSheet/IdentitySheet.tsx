import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BackupIllustration } from "../../src/artwork/identity/BackupIllustration";
import { EmptyLibraryIllustration } from "../../src/artwork/identity/EmptyLibraryIllustration";
import { EmptyTrashIllustration } from "../../src/artwork/identity/EmptyTrashIllustration";
import { ErrorIllustration } from "../../src/artwork/identity/ErrorIllustration";
import { NoResultsIllustration } from "../../src/artwork/identity/NoResultsIllustration";
import { WrenMark } from "../../src/artwork/identity/WrenMark";
import { colors, spacing } from "../../src/theme/theme";

const COLUMN_COUNT = 3;
const HEADER_MARK_SIZE = 32;

export function IdentitySheet({ query }: { query: URLSearchParams }): ReactNode {
  const size = Number(query.get("width") ?? 240);
  return (
    <View style={[styles.sheet, { width: COLUMN_COUNT * (size + spacing.lg) + spacing.lg }]}>
      <WrenMark size={size} />
      <EmptyLibraryIllustration size={size} />
      <EmptyTrashIllustration size={size} />
      <NoResultsIllustration size={size} />
      <ErrorIllustration size={size} />
      <BackupIllustration size={size} />
      <WrenMark size={HEADER_MARK_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.lg,
    padding: spacing.lg,
    backgroundColor: colors.background
  }
});
