import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { ConfirmSheet } from '@/design-system';

/**
 * Asks before a screen with unsaved changes closes. The screen renders `sheet`, and calls
 * `allowLeaving` before it navigates away after a save.
 */
export function useLeaveGuard(
  hasChanges: boolean,
  message = "What you entered here won't be saved.",
) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  function resumeAction(action: NavigationAction) {
    // `source` defaults to this screen's key, which makes a parent stack drop a replace action.
    navigation.dispatch({ source: undefined, ...action });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) resumeAction(data.action);
    else setPendingAction(data.action);
  });

  function discardChanges() {
    setPendingAction(null);
    if (pendingAction) resumeAction(pendingAction);
  }

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    sheet: (
      <ConfirmSheet
        isOpen={pendingAction !== null}
        onClose={() => setPendingAction(null)}
        title="Discard your changes?"
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
      />
    ),
  };
}
