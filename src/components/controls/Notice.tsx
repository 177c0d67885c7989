import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { ThemedText } from "./ThemedText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors, contentColumn, radii, spacing } from "../../theme/theme";
import type { NoticeTone } from "../../types/controls";

const TONES = {
  notice: {
    icon: "information-circle-outline",
    color: "notice",
    backgroundColor: colors.noticeBackground,
    borderColor: colors.noticeBorder
  },
  error: {
    icon: "alert-circle-outline",
    color: "error",
    backgroundColor: colors.errorBackground,
    borderColor: colors.errorBorder
  },
  success: {
    icon: "checkmark-circle-outline",
    color: "focus",
    backgroundColor: colors.selection,
    borderColor: colors.action
  }
} as const;

type NoticeProps = {
  title: string;
  detail?: string;
  tone?: NoticeTone;
  action?: ReactNode;
  /** For a notice outside scrolling content: it gets margins, and its text grows less. */
  isBanner?: boolean;
};

export function Notice({
  title,
  detail,
  tone = "notice",
  action,
  isBanner
}: NoticeProps): ReactNode {
  useAnnouncement(title);
  const { icon, color, ...toneStyle } = TONES[tone];
  return (
    <View role="alert" style={[styles.notice, toneStyle, isBanner && styles.banner]}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <ThemedText variant="label" isCompact={isBanner}>
          {title}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText variant="caption" isCompact={isBanner}>
            {detail}
          </ThemedText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1
  },
  banner: { ...contentColumn, width: "94%", marginBottom: spacing.sm },
  texts: { flex: 1, paddingVertical: spacing.sm }
});
