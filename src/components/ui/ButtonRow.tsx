import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

interface ButtonRowProps {
  secondary?: ReactNode;
  primary: ReactNode;
}

/** Two buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary && <View style={styles.secondary}>{secondary}</View>}
      <View style={styles.primary}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space[3], rowGap: space[2] },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 4 },
});
