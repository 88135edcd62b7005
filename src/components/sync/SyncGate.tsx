import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconBadge, Screen, StateMessage } from '@/components/ui';
import { useSync } from '@/hooks/sync/useSync';

import { InitialSync } from './InitialSync';

/** Renders `children` unless the device is waiting for its first sync or erasing its data. */
export function SyncGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const stage = useStore(useSync().service.store, (state) => state.stage);
  if (stage === 'ready') return children;
  return (
    <Screen>
      {stage === 'initialSync' ? (
        <InitialSync />
      ) : (
        <StateMessage
          illustration={<IconBadge icon="trash-outline" size={88} />}
          title={t('sync.deletion.erasing')}
        />
      )}
    </Screen>
  );
}
