import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useCoachAvailability } from '@/hooks/coach/useCoachAvailability';

/** Stays enabled at the limit of active goals, which the suggestions screen explains. */
export function SuggestGoalsButton({
  size,
}: Pick<ComponentProps<typeof Button>, 'size'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const availability = useCoachAvailability();
  return (
    <Button
      size={size}
      label={t('goals.suggestGoals')}
      disabled={availability === 'offline' || availability === 'consentRequired'}
      onPress={() => navigation.navigate('GoalSuggestions')}
    />
  );
}
