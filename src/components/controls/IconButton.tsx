import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";
import type { colors } from "../../theme/theme";

type IconButtonProps = Omit<TouchableProps, "children"> & {
  icon: IconName;
  color?: keyof typeof colors;
};

export function IconButton({ icon, color, style, ...touchableProps }: IconButtonProps): ReactNode {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" }
});
