import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

export type BlockedLeave = { leaveAnyway: () => void; keepEditing: () => void };

/**
 * Saves before the screen is removed. Returns the user's choices while a failed save blocks that.
 */
export function useSaveOnLeave(flushAutosave: () => Promise<boolean>): BlockedLeave | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function leaveScreen(action: NavigationAction): void {
    // A double tap on Back starts two saves, and only the first may navigate.
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(true, ({ data: { action } }) => {
    void flushAutosave().then((isSaved) =>
      isSaved ? leaveScreen(action) : setBlockedAction(action)
    );
  });

  return (
    blockedAction && {
      leaveAnyway: () => leaveScreen(blockedAction),
      keepEditing: () => setBlockedAction(null)
    }
  );
}
