import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PermaMark } from '../artwork/PermaMark';

/** What the app switcher shows. It matches the splash screen. */
export function PrivacyCover(): ReactElement {
  return (
    <View style={styles.cover}>
      <PermaMark size={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
