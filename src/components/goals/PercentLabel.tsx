import type { ReactElement } from 'react';

import { Text } from '@/components/ui';

interface PercentLabelProps {
  percent: number;
  variant: 'statement' | 'display';
}

export function PercentLabel({ percent, variant }: PercentLabelProps): ReactElement {
  return (
    <Text variant={variant}>
      {percent}
      <Text variant={variant === 'display' ? 'reading' : 'small'} color="textMuted">
        %
      </Text>
    </Text>
  );
}
