import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Toast } from '@/components/ui';
import { useAppServices } from '@/hooks/useAppServices';
import { layout, space } from '@/theme';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useAppServices().toastStore);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      hideToast,
      BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  return (
    <View style={[styles.host, { top: insets.top + space[2] }]}>
      {toast && <Toast message={toast.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: layout.screenMargin,
    right: layout.screenMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
