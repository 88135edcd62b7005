import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { usePlatform } from '@/hooks/useAppServices';
import { layout, useTheme } from '@/theme';

interface SignInButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

export function SignInButton({ isLoading, onPress }: SignInButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { provider, SystemButton } = usePlatform().signIn;
  if (SystemButton && !isLoading)
    return (
      <SystemButton colorScheme={colorScheme} height={layout.buttonHeight} onPress={onPress} />
    );
  return (
    <Button
      icon={`logo-${provider}`}
      label={t(isLoading ? 'welcome.signingIn' : `welcome.signIn.${provider}`)}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
