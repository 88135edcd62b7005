import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppLock } from '@/hooks/lock/useAppLock';
import { useShowToast } from '@/hooks/useAppServices';

import { SwitchRow } from '../ui';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { isEnabled, setLockEnabled } = useAppLock();
  const { mutate: toggleLock } = useMutation({
    mutationFn: async (isOn: boolean) => {
      const result = await setLockEnabled(
        isOn,
        t(isOn ? 'lock.enablePrompt' : 'lock.disablePrompt'),
      );
      if (isOn && result === 'noPasscode') showToast(t('lock.passcodeRequired'));
    },
  });

  return (
    <SwitchRow
      icon="lock-closed-outline"
      label={t('lock.setting')}
      isOn={isEnabled}
      onChange={toggleLock}
    />
  );
}
