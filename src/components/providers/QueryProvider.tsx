import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useAppServices, useShowToast } from '@/hooks/useAppServices';
import { describeError } from '@/services/describeError';
import { createQueryClient } from '@/services/queryClient';

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { translations } = useAppServices();
  const showToast = useShowToast();
  const [queryClient] = useState(() =>
    createQueryClient((error) => showToast(describeError(error, translations.t))),
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
