import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, layout } from '@/theme';

interface SplitViewProps {
  list: ReactNode;
  /** Null on a phone. The list stays mounted when the window width changes. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={detail ? styles.listPane : styles.singlePane}>{list}</View>
      {detail && (
        <View style={styles.detailPane}>
          <View style={styles.detailColumn}>{detail}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  singlePane: { flex: 1 },
  listPane: {
    width: '40%',
    minWidth: 330,
    maxWidth: 440,
    borderRightWidth: 1,
    borderRightColor: colors.separator,
  },
  detailPane: { flex: 1, alignItems: 'center' },
  detailColumn: { flex: 1, width: '100%', maxWidth: layout.contentMaxWidth },
}));
