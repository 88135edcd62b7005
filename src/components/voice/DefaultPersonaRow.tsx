import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/ui';
import { getPersonaName, PERSONA_IDS } from '@/domain/persona';
import { useSetting } from '@/hooks/useAppServices';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

import { PersonaOrb } from './PersonaOrb';

export function DefaultPersonaRow(): ReactElement {
  const { t } = useTranslation();
  const defaultPersonaId = useSetting('defaultPersonaId');
  const updateSettings = useUpdateSettings();
  return (
    <OptionRow
      icon="mic-outline"
      label={t('voice.defaultCoach')}
      options={PERSONA_IDS.map((personaId) => ({
        value: personaId,
        label: getPersonaName(personaId),
        description: t(`voice.personas.${personaId}.tone`),
        leading: <PersonaOrb personaId={personaId} size={36} />,
      }))}
      value={defaultPersonaId}
      onSelect={(personaId) => updateSettings({ defaultPersonaId: personaId })}
    />
  );
}
