import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLock } from '@/hooks/lock/useAppLock';
import { usePlatform } from '@/hooks/useAppServices';

import { LockOverlay } from './LockOverlay';
import { PrivacyCover } from './PrivacyCover';
import { UnlockPrompt } from './UnlockPrompt';

/** Mounts `children` at the first unlock. Later locks only hide them, which keeps their state. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { isEnabled, isLocked, isObscured } = useAppLock();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);
  const isHidden = isLocked || isObscured;
  useAppSwitcherProtection(isEnabled);

  return (
    <>
      {/* If this view were flattened, each lock would re-parent the native screens. */}
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {hasBeenUnlocked && children}
      </View>
      {isHidden && <LockOverlay>{isObscured ? <PrivacyCover /> : <UnlockPrompt />}</LockOverlay>}
    </>
  );
}

/** The system can take its app switcher snapshot before React has drawn the cover. */
function useAppSwitcherProtection(isEnabled: boolean): void {
  const { deviceLock } = usePlatform();

  useEffect(() => {
    if (!isEnabled) return;
    void deviceLock.setAppSwitcherProtection(true);
    // Android rejects the call when its activity, and with it the protection, is already gone.
    return () => void deviceLock.setAppSwitcherProtection(false).catch(() => undefined);
  }, [deviceLock, isEnabled]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
