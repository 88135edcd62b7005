import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

/** Closes the screens above the tabs and selects the Goals tab. */
export function ShowGoalsButton({
  variant,
}: Pick<ComponentProps<typeof Button>, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      label={t('goals.showGoals')}
      onPress={() => navigation.dispatch(StackActions.popTo('Main', { screen: 'Goals' }))}
    />
  );
}
