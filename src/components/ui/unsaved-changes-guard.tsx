import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, type RefObject, useState } from 'react';

import { ConfirmSheet } from './confirm-sheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  message?: string;
  /** True from the moment that the form saved, which is before `hasChanges` can render as false. */
  isSavedRef: RefObject<boolean>;
}

/** Asks before Back, a swipe or Android Back leaves a form with unsaved input. */
export function UnsavedChangesGuard({
  hasChanges,
  message = 'What you entered here will be lost.',
  isSavedRef,
}: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });
  if (!pendingAction) return null;

  return (
    <ConfirmSheet
      title="Leave without saving?"
      message={message}
      confirmLabel="Leave"
      cancelLabel="Stay here"
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}
