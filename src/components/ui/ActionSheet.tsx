import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  title?: string;
  actions: Pick<ListRowProps, 'label' | 'icon' | 'description' | 'isDestructive' | 'onPress'>[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
