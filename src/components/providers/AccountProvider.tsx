import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { AccountContext } from '@/hooks/useAccount';
import { useAppServices } from '@/hooks/useAppServices';
import { useAsyncResource } from '@/hooks/useAsyncResource';
import { openAccount } from '@/services/account/account';
import type { Session } from '@/services/auth/session';
import { invalidateRecordQueries } from '@/services/queryClient';

interface AccountProviderProps {
  session: Session;
  children: ReactNode;
}

export function AccountProvider({ session, children }: AccountProviderProps): ReactElement | null {
  const services = useAppServices();
  const queryClient = useQueryClient();
  const account = useAsyncResource(() => openAccount(services, session));

  useEffect(
    () =>
      account?.database.subscribe(
        (changedTypes) => void invalidateRecordQueries(queryClient, changedTypes),
      ),
    [account, queryClient],
  );

  return account && <AccountContext value={account}>{children}</AccountContext>;
}
