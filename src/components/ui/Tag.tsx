import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
}

/** A read-only label. `Chip` is the pressable counterpart. */
export function Tag({ label, icon }: TagProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={13} />}
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: space[1],
    borderRadius: radii.full,
    backgroundColor: colors.backgroundSecondary,
  },
  label: { flexShrink: 1 },
}));
