import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from "react-native";

import { useGuardedPress } from "../../hooks/useGuardedPress";
import { sizes } from "../../theme/theme";

export type TouchableProps = Omit<PressableProps, "style" | "children" | "aria-label"> & {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: a role, a name, a 44-point target and pressed feedback. */
export function Touchable({
  label,
  role = "button",
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const handlePress = useGuardedPress(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: "center" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.35 }
});
