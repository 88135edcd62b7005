import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/common/NavigationBar';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { DeletionSummary } from '@/components/sync/DeletionSummary';
import { Banner, Button, Screen, ScrollBody, TextField } from '@/components/ui';
import { useDeleteData } from '@/hooks/sync/useDeleteData';
import { useDeviceState } from '@/hooks/useAppServices';
import { describeError } from '@/services/describeError';

import type { StackScreenProps } from '../routes';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteDataScreen({
  navigation,
  route,
}: StackScreenProps<'DeleteData'>): ReactElement {
  const { t } = useTranslation();
  const { scope } = route.params;
  const deletion = useDeleteData(scope);
  const isOnline = useDeviceState('isOnline');
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;

  return (
    <Screen>
      <NavigationBar
        title={t(scope === 'data' ? 'settings.deleteData' : 'settings.deleteAccount')}
      />
      <ScrollBody
        footer={
          <>
            <TextField
              label={t('sync.deletion.confirmationLabel', { word: CONFIRMATION_WORD })}
              value={confirmation}
              onChangeText={setConfirmation}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
            />
            <Button
              variant="destructive"
              label={t(`sync.deletion.${scope}.confirm`)}
              disabled={!isConfirmed || !isOnline}
              isLoading={deletion.isPending}
              onPress={deletion.mutate}
            />
          </>
        }
      >
        <OfflineBanner message={t('sync.deletion.offline')} />
        {deletion.isError && isOnline && (
          <Banner
            variant="error"
            icon="alert-circle-outline"
            title={t('sync.deletion.failed')}
            message={describeError(deletion.error, t)}
          />
        )}
        <DeletionSummary scope={scope} />
        <Button
          variant="secondary"
          size="compact"
          icon="download-outline"
          label={t('sync.deletion.exportFirst')}
          disabled={deletion.isPending}
          onPress={() => navigation.navigate('Archive')}
        />
      </ScrollBody>
    </Screen>
  );
}
