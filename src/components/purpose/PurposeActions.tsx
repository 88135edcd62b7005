import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, ButtonRow } from '@/components/ui';
import { useConfirm } from '@/hooks/useConfirm';

/** In a narrower window, both buttons fit in one row only without the icon. */
const ICON_MIN_WINDOW_WIDTH = 360;

export function PurposeActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { width } = useWindowDimensions();

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('purpose.regenerateTitle'),
      message: t('purpose.regenerateMessage'),
      confirmLabel: t('purpose.regenerateConfirm'),
    });
    if (isConfirmed) navigation.navigate('RegeneratePurpose');
  }

  return (
    <ButtonRow
      secondary={
        <Button
          variant="secondary"
          icon={width >= ICON_MIN_WINDOW_WIDTH ? 'refresh-outline' : undefined}
          label={t('purpose.regenerate')}
          onPress={confirmRegeneration}
        />
      }
      primary={
        <Button
          label={t('purpose.suggestGoals')}
          onPress={() => navigation.navigate('GoalSuggestions')}
        />
      }
    />
  );
}
