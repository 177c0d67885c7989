import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Toast } from "./Toast";
import type { ToastController } from "../../hooks/useToast";
import { colors } from "../../theme/theme";

type ScreenProps = PropsWithChildren<{
  /** An open sheet. The content behind it is hidden from screen readers. */
  overlay?: ReactNode;
  toast?: ToastController;
}>;

/**
 * Applies the top and side insets. Content applies the bottom inset, so that lists scroll under it.
 */
export function Screen({ overlay, toast, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.fill}>
        <View
          aria-hidden={Boolean(overlay)}
          collapsable={false}
          style={[
            styles.fill,
            { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }
          ]}
        >
          {children}
        </View>
        {toast?.message && <Toast {...toast.message} onDismiss={toast.dismissMessage} />}
        {overlay}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 }
});
