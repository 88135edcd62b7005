import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface ListGroupProps {
  title: string;
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <View>
      <Text role="heading" variant="small" weight="medium" color="textMuted">
        {title}
      </Text>
      {children}
    </View>
  );
}
