import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppServices } from '@/hooks/useAppServices';

/** Opens the editor after a tap on the reminder, once the app is unlocked. */
export function ReminderHandler(): null {
  const navigation = useNavigation();
  const { platform, lockStore } = useAppServices();

  useEffect(() => {
    let isTapPending = false;

    function handlePendingTap(): void {
      if (!isTapPending || lockStore.getState().isLocked) return;
      isTapPending = false;
      // Navigating to an open editor would replace the entry that is being edited.
      const isEditorOpen = navigation.getState()?.routes.some(({ name }) => name === 'EntryEditor');
      if (!isEditorOpen) navigation.navigate('EntryEditor');
    }

    const unsubscribeFromLock = lockStore.subscribe(handlePendingTap);
    const unsubscribeFromTaps = platform.notifications.subscribeToReminderTaps(() => {
      isTapPending = true;
      handlePendingTap();
    });
    return () => {
      unsubscribeFromLock();
      unsubscribeFromTaps();
    };
  }, [navigation, platform, lockStore]);

  return null;
}
