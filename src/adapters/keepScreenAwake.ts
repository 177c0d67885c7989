import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/**
 * Both calls reject on Android when there is no activity, and then there is no screen to keep on.
 */
export function keepScreenAwake(): () => void {
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
