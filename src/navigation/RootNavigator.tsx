import type { ReactElement } from 'react';

import { AppLockGate } from '@/components/lock/AppLockGate';
import { AccountProvider } from '@/components/providers/AccountProvider';
import { QueryProvider } from '@/components/providers/QueryProvider';
import { SyncProvider } from '@/components/sync/SyncProvider';
import { useAuth } from '@/hooks/useAppServices';

import { AccountNavigator } from './AccountNavigator';
import { WelcomeScreen } from './screens/WelcomeScreen';

/** The key remounts the whole tree for each account, so that no state crosses accounts. */
export function RootNavigator(): ReactElement {
  const { session } = useAuth();
  return (
    <QueryProvider key={session?.userId}>
      {session ? (
        <AccountProvider session={session}>
          <AppLockGate>
            <SyncProvider>
              <AccountNavigator />
            </SyncProvider>
          </AppLockGate>
        </AccountProvider>
      ) : (
        <WelcomeScreen />
      )}
    </QueryProvider>
  );
}
