import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Turns the iOS swipe-back gesture on or off. A sheet's scrim does not block it. */
export function useSwipeBack(isEnabled: boolean): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ gestureEnabled: isEnabled }), [navigation, isEnabled]);
}
