import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { useAuth } from '@/hooks/useAppServices';
import { useConfirm } from '@/hooks/useConfirm';

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { signOut } = useAuth();
  const { mutate: confirmSignOut } = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirm({
        title: t('settings.signOutTitle'),
        message: t('settings.signOutMessage'),
        confirmLabel: t('settings.signOut'),
      });
      if (isConfirmed) await signOut();
    },
  });

  return (
    <ListGroup title={t('settings.groups.account')}>
      <ListRow icon="log-out-outline" label={t('settings.signOut')} onPress={confirmSignOut} />
      <ListRow
        isDestructive
        icon="trash-outline"
        label={t('settings.deleteData')}
        onPress={() => navigation.navigate('DeleteData', { scope: 'data' })}
      />
      <ListRow
        isDestructive
        icon="person-remove-outline"
        label={t('settings.deleteAccount')}
        onPress={() => navigation.navigate('DeleteData', { scope: 'account' })}
      />
    </ListGroup>
  );
}
