import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderRow } from '@/components/reminder/ReminderRow';
import { ListGroup, OptionRow, SwitchRow } from '@/components/ui';
import { DefaultPersonaRow } from '@/components/voice/DefaultPersonaRow';
import { APPEARANCE_OPTIONS, LANGUAGE_OPTIONS } from '@/domain/profile';
import { useSetting } from '@/hooks/useAppServices';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

export function PreferenceSettings(): ReactElement {
  const { t } = useTranslation();
  const appearance = useSetting('appearance');
  const language = useSetting('language');
  const hapticsOn = useSetting('hapticsOn');
  const updateSettings = useUpdateSettings();
  return (
    <ListGroup title={t('settings.groups.preferences')}>
      <OptionRow
        icon="contrast-outline"
        label={t('settings.appearance')}
        options={APPEARANCE_OPTIONS.map((value) => ({
          value,
          label: t(`settings.appearanceOptions.${value}`),
        }))}
        value={appearance}
        onSelect={(value) => updateSettings({ appearance: value })}
      />
      <OptionRow
        icon="language-outline"
        label={t('settings.language')}
        options={LANGUAGE_OPTIONS.map((value) => ({
          value,
          label: t(`settings.languageOptions.${value}`),
        }))}
        value={language}
        onSelect={(value) => updateSettings({ language: value })}
      />
      <DefaultPersonaRow />
      <ReminderRow />
      <SwitchRow
        icon="pulse-outline"
        label={t('settings.haptics')}
        isOn={hapticsOn}
        onChange={(isOn) => updateSettings({ hapticsOn: isOn })}
      />
    </ListGroup>
  );
}
