import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NavigationBar } from '@/components/common/NavigationBar';
import { AccountActions } from '@/components/settings/AccountActions';
import { PreferenceSettings } from '@/components/settings/PreferenceSettings';
import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { ListGroup, ListRow, Screen, ScrollBody } from '@/components/ui';
import { space } from '@/theme';

import type { StackScreenProps } from '../routes';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationBar title={t('settings.title')} />
      <ScrollBody contentStyle={styles.groups}>
        <PreferenceSettings />
        <PrivacySettings />
        <ListGroup title={t('settings.groups.support')}>
          <ListRow
            icon="heart-outline"
            label={t('safety.helplinesTitle')}
            onPress={() => navigation.navigate('Helplines')}
          />
        </ListGroup>
        <AccountActions />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space[5] },
});
