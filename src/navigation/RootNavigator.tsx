import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { AboutScreen } from "../screens/AboutScreen";
import { BackupScreen } from "../screens/BackupScreen";
import { DesignPickerScreen } from "../screens/DesignPickerScreen";
import { EditorScreen } from "../screens/EditorScreen";
import { LibraryScreen } from "../screens/LibraryScreen";
import { PreviewScreen } from "../screens/PreviewScreen";
import { TrashScreen } from "../screens/TrashScreen";
import { colors } from "../theme/theme";
import type { RootStackParamList } from "../types/navigation";

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background }
};

/** Swipe-back, which covers the whole screen on iOS 26, would take over drags on the canvas. */
const EDITOR_OPTIONS = { gestureEnabled: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactNode {
  const prefersReducedMotion = useReducedMotion();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: prefersReducedMotion ? "none" : "default" }}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="DesignPicker" component={DesignPickerScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={EDITOR_OPTIONS} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
