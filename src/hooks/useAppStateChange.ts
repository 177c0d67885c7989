import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `onChange` when the app leaves or returns to the foreground. */
export function useAppStateChange(onChange: () => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => handleChange());
    return () => subscription.remove();
  }, []);
}
