import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { strings } from '@/i18n/strings';

import { ConfirmSheet } from '../layout/ConfirmSheet';

const text = strings.editor;

/** Asks before the screen is left with unsaved changes: by Cancel, a swipe or the back button. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      title={text.discardTitle}
      hint={text.discardHint}
      confirmTitle={text.discard}
      cancelTitle={text.keepEditing}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
