import { useId } from "react";
import type { GestureResponderEvent, PressableProps } from "react-native";

type Press = { controlId: string; timestampMs: number; pageX: number; pageY: number };

const DOUBLE_TAP_INTERVAL_MS = 400;
/** In layout points. */
const DOUBLE_TAP_RADIUS = 24;

let previousPress: Press | undefined;

/**
 * Records `press` and returns true, unless it is the second half of a double tap on another
 * control.
 */
function acceptPress(press: Press): boolean {
  const isStray =
    previousPress !== undefined &&
    previousPress.controlId !== press.controlId &&
    Math.abs(press.timestampMs - previousPress.timestampMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(press.pageX - previousPress.pageX, press.pageY - previousPress.pageY) <
      DOUBLE_TAP_RADIUS;
  if (!isStray) {
    previousPress = press;
  }
  return !isStray;
}

/**
 * The first tap of a double tap often puts a new control under the finger. The returned handler
 * ignores the second tap in that case. Repeated taps on one control, such as Undo, all count.
 */
export function useGuardedPress(
  onPress: PressableProps["onPress"]
): (event: GestureResponderEvent) => void {
  const controlId = useId();
  return (event) => {
    const { pageX, pageY } = event.nativeEvent;
    if (acceptPress({ controlId, timestampMs: event.timeStamp, pageX, pageY })) {
      onPress?.(event);
    }
  };
}
