import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppLock } from '@/hooks/lock/useAppLock';
import { useShowToast } from '@/hooks/useAppServices';
import { layout, space } from '@/theme';

import { PermaMark } from '../artwork/PermaMark';
import { Banner, Button, StateMessage } from '../ui';

/** Starts authentication when it appears, and offers another attempt after a failure. */
export function UnlockPrompt(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { unlockApp } = useAppLock();
  const {
    mutate: requestUnlock,
    data: result,
    isError,
  } = useMutation({
    meta: { showsOwnError: true },
    mutationFn: () => unlockApp(t('lock.unlockPrompt')),
    onSuccess: (authenticationResult) => {
      if (authenticationResult === 'noPasscode') showToast(t('lock.passcodeRemoved'));
    },
  });

  useEffect(() => requestUnlock(), [requestUnlock]);

  return (
    <>
      <StateMessage
        illustration={<PermaMark size={160} />}
        title={t('lock.title')}
        message={t('lock.message')}
      />
      <View style={styles.footer}>
        {(isError || result === 'rejected') && (
          <Banner
            variant="error"
            icon="alert-circle-outline"
            title={t('lock.rejectedTitle')}
            message={t('lock.rejectedMessage')}
          />
        )}
        <Button icon="lock-open-outline" label={t('lock.unlock')} onPress={requestUnlock} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space[3], paddingHorizontal: layout.screenMargin, paddingBottom: space[3] },
});
